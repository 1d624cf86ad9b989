import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import FileIcon from 'lucide-react-native/icons/file';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  applyOpacity,
  Banner,
  createStyles,
  EmptyState,
  spacing,
  Text,
} from '../../design-system/index.ts';
import { useSessionScope } from '../../services/index.ts';
import { CodeLine, type SourceLine } from '../../views/code/code-line.tsx';
import { describeContent } from '../../views/files/describe-content.ts';
import { ScreenState } from '../connection/screen-state.tsx';
import type { FileLocation } from './file-viewer-store.ts';
import { LineCommentSheet } from './line-comment-sheet.tsx';

/** Lines that stay visible above the requested one. */
const LEADING_LINE_COUNT = 4;

export function FileViewer({ sessionId, path, lineNumber = 0 }: FileLocation): ReactNode {
  const styles = useStyles();
  const { host } = useSessionScope();
  const [commentedLine, setCommentedLine] = useState<SourceLine | null>(null);
  const { data, error, hasNextPage, isFetching, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [host.id, 'file.read', { sessionId, path }],
    queryFn: ({ pageParam }) =>
      host.channel.request('file.read', { sessionId, path, pageIndex: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      pages.length < lastPage.pageCount ? pages.length : null,
    structuralSharing: false,
    gcTime: 0,
  });
  const lines = useMemo(() => data?.pages.flatMap((page) => page.lines) ?? [], [data]);

  const isSeeking = hasNextPage && !error && lines.length < lineNumber;
  useEffect(() => {
    if (isSeeking && !isFetching) void fetchNextPage();
  }, [isSeeking, isFetching, fetchNextPage, lines]);

  const file = data?.pages[0];
  const loadNextPage = (): void => void fetchNextPage({ cancelRefetch: false });
  if (!file || isSeeking) {
    const query = { isSuccess: false, error, refetch };
    return <ScreenState host={host} query={query} loadingLabel="Opening file…" />;
  }
  if (lines.length === 0) {
    return (
      <EmptyState
        icon={FileIcon}
        title={file.contentKind === 'text' ? 'Empty file' : describeContent(file)}
      />
    );
  }
  return (
    <>
      <Text variant="caption" color="textMuted" style={styles.caption}>
        {path} · Tap a line to comment on it
      </Text>
      {file.encoding === 'windows-1252' && (
        <Banner
          tone="warning"
          message="This file isn’t UTF-8. It is shown as Windows-1252 (Latin-1), so other scripts look wrong."
          style={styles.banner}
        />
      )}
      <FlashList
        data={lines}
        initialScrollIndex={Math.max(
          0,
          Math.min(lineNumber, lines.length) - 1 - LEADING_LINE_COUNT,
        )}
        renderItem={({ item: text, index }) => (
          <View style={index + 1 === lineNumber && styles.requestedLine}>
            <CodeLine
              path={path}
              kind="context"
              text={text}
              lineNumber={index + 1}
              digitCount={String(lines.length).length}
              onPress={setCommentedLine}
            />
          </View>
        )}
        onEndReached={hasNextPage ? loadNextPage : null}
        onEndReachedThreshold={4}
        contentContainerStyle={styles.lines}
      />
      {error && hasNextPage && (
        <ScreenState
          host={host}
          query={{ isSuccess: false, error, refetch: loadNextPage }}
          isInline
        />
      )}
      {commentedLine && (
        <LineCommentSheet line={commentedLine} onClose={() => setCommentedLine(null)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  caption: {
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  lines: { paddingVertical: spacing.sm },
  requestedLine: { backgroundColor: applyOpacity(colors.accent, 0.12) },
  banner: { margin: spacing.sm },
}));
