import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../design-system/index.ts';
import { getErrorText, isOfflineError, type LoadStatus } from '../../services/index.ts';

interface RefreshErrorBannerProps {
  query: LoadStatus;
  style?: StyleProp<ViewStyle>;
}

/** Marks content whose refetch has failed. `ConnectionBanner` reports a lost connection. */
export function RefreshErrorBanner({ query, style }: RefreshErrorBannerProps): ReactNode {
  if (!query.error || isOfflineError(query.error)) return null;
  return (
    <Banner
      tone="warning"
      message="This may be out of date"
      detail={getErrorText(query.error)}
      actions={[{ label: 'Try again', onPress: () => void query.refetch() }]}
      style={style}
    />
  );
}
