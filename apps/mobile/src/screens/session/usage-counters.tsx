import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../design-system/index.ts';
import { useControls } from '../../features/controls/use-controls.ts';
import { useSession } from '../../services/index.ts';
import { formatCompactCount } from './format-compact-count.ts';

/** From here on, an agent is about to summarize its conversation and lose detail. */
const HIGH_CONTEXT_PERCENT = 80;

/** With `isCompact`, the units are omitted where both counters are shown. */
export function UsageCounters({ isCompact }: { isCompact: boolean }): ReactNode {
  const { tokensIn, tokensOut, contextPercent } = useSession();
  const isLowerBound = useControls()?.hasPartialTokenCounts === true && tokensIn > 0;
  const hasContextPercent = typeof contextPercent === 'number';
  const tokensLabel = `${isLowerBound ? 'At least ' : ''}${tokensIn} tokens in, ${tokensOut} out`;
  return (
    <>
      <View accessible role="img" aria-label={tokensLabel}>
        <Text variant="caption" color="textMuted">
          {isLowerBound && '≥ '}↑{formatCompactCount(tokensIn)} ↓{formatCompactCount(tokensOut)}
          {(!isCompact || !hasContextPercent) && ' tokens'}
        </Text>
      </View>
      {hasContextPercent && (
        <View accessible role="img" aria-label={`Context ${contextPercent}% full`}>
          <Text
            variant="caption"
            color={contextPercent < HIGH_CONTEXT_PERCENT ? 'textMuted' : 'warning'}
          >
            {contextPercent}%{!isCompact && ' context'}
          </Text>
        </View>
      )}
    </>
  );
}
