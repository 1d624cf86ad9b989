import type { LucideIcon } from 'lucide-react-native';
import FileDiff from 'lucide-react-native/icons/file-diff';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import {
  applyOpacity,
  Icon,
  radius,
  spacing,
  Text,
  Touchable,
  useTheme,
  type ColorName,
} from '../../design-system/index.ts';
import { showTurnDiff } from '../../navigation/diff-navigation.ts';
import { setVoiceViewOpen } from '../../navigation/navigation.ts';
import {
  useAcceptsInput,
  useIsConnected,
  useServices,
  useSession,
  useSessionScope,
  useVoiceStatus,
} from '../../services/index.ts';
import { useIsLastTurnUndone } from '../checkpoints/use-checkpoints.ts';
import { hasRunningTurn } from '../sessions/session-status.ts';

interface Action {
  label: string;
  icon: LucideIcon;
  color: ColorName;
  run: () => void;
}

function useSessionAction(): Action | null {
  const { voice } = useServices();
  const { host, sessionId } = useSessionScope();
  const session = useSession();
  const requestKind = useVoiceStatus(({ request }) => request?.kind);
  const hasChanges = useStore(host.stores.turns, (turns) =>
    Boolean(turns.get(sessionId)?.changes?.fileCount),
  );
  const isUndone = useIsLastTurnUndone(host, sessionId);
  if (!useIsConnected(host)) return null;
  if (requestKind) {
    return {
      label: requestKind === 'approval' ? 'Review request' : 'Answer',
      icon: MessageCircleQuestionMark,
      color: 'warning',
      run: () => voice.dispatch({ type: 'requestReopened' }),
    };
  }
  if (hasRunningTurn(session)) {
    return {
      label: 'Stop the agent',
      icon: Square,
      color: 'danger',
      run: () => voice.dispatch({ type: 'stopAgentPressed' }),
    };
  }
  if (!hasChanges || isUndone) return null;
  return {
    label: 'Review changes',
    icon: FileDiff,
    color: 'accent',
    run() {
      showTurnDiff(sessionId);
      setVoiceViewOpen(false);
    },
  };
}

/** The one action that the session's state allows, large enough for a car mount. */
export function SessionAction(): ReactNode {
  const action = useSessionAction();
  return action && <ActionButton key={action.label} {...action} />;
}

function ActionButton({ label, icon, color, run }: Action): ReactNode {
  const { colors } = useTheme();
  const acceptsInput = useAcceptsInput();
  return (
    <Touchable
      label={label}
      disabled={!acceptsInput}
      onPress={run}
      style={[styles.button, { backgroundColor: applyOpacity(colors[color], 0.12) }]}
    >
      <Icon icon={icon} color={color} size={24} />
      <Text variant="heading" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 520,
    minHeight: 72,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
