import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner, setTyping } from '../../design-system/index.ts';
import { useServices, useVoiceStatus } from '../../services/index.ts';
import { useIsRequestDeferred } from './request-visibility.ts';

/** Keeps an approval or question on offer, on every tab, while its sheet is closed. */
export function DismissedRequestBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { voice } = useServices();
  const kind = useVoiceStatus(({ request }) => request?.kind);
  const isDismissed = useVoiceStatus(({ request }) => request?.isDismissed);
  const isDeferred = useIsRequestDeferred();
  if (!kind || !(isDismissed || isDeferred)) return null;

  function openSheet(): void {
    setTyping(false);
    if (isDismissed) voice.dispatch({ type: 'requestReopened' });
  }

  return (
    <Banner
      tone="warning"
      message={kind === 'approval' ? 'An approval is waiting' : 'A question is waiting'}
      actions={[{ label: 'Review', onPress: openSheet }]}
      style={style}
    />
  );
}
