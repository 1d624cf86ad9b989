import type { Approval } from '@voice-coding/protocol';
import { hasLineCounts, isUnknownChange, overwritesFile } from '@voice-coding/voice';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, spacing, Text } from '../../design-system/index.ts';
import { FileSummary } from '../../views/diff/file-summary.tsx';
import { WARNING_TEXTS } from './approval-text.ts';

const STATUSES = {
  create: 'added',
  edit: 'modified',
  delete: 'deleted',
  rename: 'renamed',
} as const;

/** A diff's header can truncate a longer path. */
const MAX_HEADER_PATH_LENGTH = 32;

function repeatsDiffHeader({ title, files, diff }: Approval): boolean {
  const path = files.length === 1 && diff !== '' ? files[0]?.path : undefined;
  return path !== undefined && path.length <= MAX_HEADER_PATH_LENGTH && title.endsWith(` ${path}`);
}

/** The title, the cautions, and the files that the diff below does not show. */
export function FileDetails({ approval }: { approval: Approval }): ReactNode {
  const { title, files, diff } = approval;
  const cautions = [
    ...Object.entries(WARNING_TEXTS).map(([warning, message]) => ({
      message,
      affectedFiles: files.filter((file) => file.warning === warning),
    })),
    { message: 'Overwrites an existing file', affectedFiles: files.filter(overwritesFile) },
    {
      message: 'This change cannot be shown, and could remove all content',
      affectedFiles: files.filter(isUnknownChange),
    },
  ].filter(({ affectedFiles }) => affectedFiles.length > 0);
  return (
    <>
      {!repeatsDiffHeader(approval) && <Text>{title}</Text>}
      {cautions.map(({ message, affectedFiles }) => {
        const paths = affectedFiles.map(({ path, oldPath }) =>
          oldPath === null ? path : `${oldPath} → ${path}`,
        );
        return <Banner key={message} tone="warning" message={message} detail={paths.join('\n')} />;
      })}
      {files
        .filter((file) => diff === '' || !hasLineCounts(file))
        .map((file) => (
          <View key={file.oldPath ?? file.path} style={styles.file}>
            <FileSummary file={{ ...file, status: STATUSES[file.operation], hunks: [] }} />
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
