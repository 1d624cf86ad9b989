import { FlashList } from '@shopify/flash-list';
import { keepPreviousData } from '@tanstack/react-query';
import type { Host } from '@voice-coding/client';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Divider,
  IconButton,
  ListRow,
  Sheet,
  spacing,
  TextField,
} from '../../design-system/index.ts';
import { useCommand, useCommandQuery } from '../../services/index.ts';
import { ScreenState } from '../connection/screen-state.tsx';

const HOME_PATH = '~';

/** Browses the companion's file system, because a browser's own picker does not reveal paths. */
export function DirectoryPicker({ host, onClose }: { host: Host; onClose: () => void }): ReactNode {
  const [listedPath, setListedPath] = useState(HOME_PATH);
  const [typedPath, setTypedPath] = useState<string | null>(null);
  const query = useCommandQuery(
    host,
    'desktop.listDirectories',
    { path: listedPath },
    { placeholderData: keepPreviousData },
  );
  const addition = useCommand(host, 'project.add', { onSuccess: onClose });
  const currentListing = query.isPlaceholderData ? undefined : query.data;
  const fieldText = typedPath ?? currentListing?.path ?? listedPath;
  const parentPath = query.data?.parentPath;

  function listDirectory(path: string): void {
    setListedPath(path || HOME_PATH);
    setTypedPath(null);
  }

  function renderListing(): ReactNode {
    if (!query.isSuccess || query.data.directories.length === 0)
      return (
        <ScreenState
          host={host}
          query={query}
          loadingLabel="Loading folders…"
          errorTitle="Couldn’t open this folder"
          empty={{ icon: Folder, title: 'No folders inside' }}
        />
      );
    return (
      <FlashList
        key={query.data.path}
        data={query.data.directories}
        keyExtractor={({ path }) => path}
        renderItem={({ item }) => (
          <ListRow icon={Folder} title={item.name} onPress={() => listDirectory(item.path)} />
        )}
      />
    );
  }

  const openButton = (
    <Button
      label="Open this folder"
      variant="primary"
      disabled={parsePath(fieldText) === ''}
      isLoading={addition.isPending}
      onPress={() => addition.mutate({ path: parsePath(fieldText) })}
    />
  );
  return (
    <Sheet title="Open project folder" onClose={onClose} footer={openButton} isScrollable={false}>
      <View style={styles.toolbar}>
        <IconButton
          label="Parent folder"
          icon={ArrowUp}
          disabled={!parentPath}
          onPress={() => listDirectory(parentPath ?? HOME_PATH)}
        />
        <TextField
          label="Folder path"
          isLabelHidden
          isCode
          value={fieldText}
          onChangeText={setTypedPath}
          onSubmitEditing={() => listDirectory(parsePath(fieldText))}
          containerStyle={styles.field}
        />
        <IconButton label="Home folder" icon={House} onPress={() => listDirectory(HOME_PATH)} />
      </View>
      <Divider />
      <View style={styles.listing}>{renderListing()}</View>
    </Sheet>
  );
}

/** File managers put quotes around a copied path. */
function parsePath(text: string): string {
  return text.trim().replace(/^(["'])(.*)\1$/, '$2');
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingTop: 0,
  },
  field: { flex: 1 },
  listing: { flexShrink: 1, height: 340 },
});
