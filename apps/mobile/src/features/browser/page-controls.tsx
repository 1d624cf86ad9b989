import type { BrowserView } from '@voice-coding/protocol';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Monitor from 'lucide-react-native/icons/monitor';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton, radius, Touchable, useTheme } from '../../design-system/index.ts';
import { useCommand, useIsConnected, useSessionScope } from '../../services/index.ts';
import type { PageSnapshot } from './draw-mode.tsx';

interface PageControlsProps {
  view: BrowserView;
  showsKeyboard: boolean;
  onToggleKeyboard: () => void;
  onSnapshot: (snapshot: PageSnapshot) => void;
}

export function PageControls({
  view: { page, ownerDeviceId },
  showsKeyboard,
  onToggleKeyboard,
  onSnapshot,
}: PageControlsProps): ReactNode {
  const { colors } = useTheme();
  const { host, sessionId } = useSessionScope();
  const isConnected = useIsConnected(host);
  const open = useCommand(host, 'browser.open');
  const close = useCommand(host, 'browser.close');
  const navigation = useCommand(host, 'browser.run');
  const snapshot = useCommand(host, 'browser.run', {
    onSuccess: ({ image, page: { url } }) => image && onSnapshot({ image, pageUrl: url }),
  });
  const isBlocked = !isConnected || page.dialog !== null;

  function startNavigation(name: 'back' | 'forward' | 'reload'): void {
    navigation.mutate({ sessionId, action: { name } });
  }

  return (
    <View style={styles.row}>
      <IconButton
        label="Previous page"
        isRepeatable
        icon={ArrowLeft}
        disabled={isBlocked || !page.canGoBack}
        onPress={() => startNavigation('back')}
      />
      <IconButton
        label="Next page"
        isRepeatable
        icon={ArrowRight}
        disabled={isBlocked || !page.canGoForward}
        onPress={() => startNavigation('forward')}
      />
      {page.isLoading && !isBlocked ? (
        <Touchable
          label="Restart loading"
          onPress={() => startNavigation('reload')}
          style={styles.spinner}
        >
          <ActivityIndicator aria-hidden color={colors.accent} />
        </Touchable>
      ) : (
        <IconButton
          label="Reload"
          icon={RotateCw}
          disabled={isBlocked}
          onPress={() => startNavigation('reload')}
        />
      )}
      {ownerDeviceId === null ? (
        <IconButton
          label={showsKeyboard ? 'Hide keyboard' : 'Show keyboard'}
          icon={Keyboard}
          isActive={showsKeyboard}
          onPress={onToggleKeyboard}
        />
      ) : (
        <IconButton
          label="Open on the desktop"
          icon={Monitor}
          disabled={!isConnected}
          onPress={() => open.mutate({ sessionId, url: page.url, location: 'desktop' })}
        />
      )}
      <IconButton
        label="Draw"
        icon={PenLine}
        variant="secondary"
        // A second snapshot would replace the image beneath the first strokes.
        disabled={isBlocked || snapshot.isPending}
        onPress={() => snapshot.mutate({ sessionId, action: { name: 'snapshot' } })}
      />
      <IconButton
        label="Close page"
        icon={X}
        disabled={!isConnected}
        onPress={() => close.mutate({ sessionId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  spinner: { justifyContent: 'center', borderRadius: radius.full },
});
