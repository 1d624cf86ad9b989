import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../design-system/index.ts';
import { useServices, useVoiceStatus } from '../../services/index.ts';

/** Keeps an approval or question on offer, on every tab, after the user has closed its sheet. */
export function DismissedRequestBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { voice } = useServices();
  const kind = useVoiceStatus(({ request }) => (request?.isDismissed ? request.kind : null));
  if (!kind) return null;
  return (
    <Banner
      tone="warning"
      message={kind === 'approval' ? 'An approval is waiting' : 'A question is waiting'}
      actions={[{ label: 'Review', onPress: () => voice.dispatch({ type: 'requestReopened' }) }]}
      style={style}
    />
  );
}
