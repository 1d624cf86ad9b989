import type { GitOperation } from '@voice-coding/protocol';
import Loader from 'lucide-react-native/icons/loader';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner, Sheet, showToast, Text } from '../../design-system/index.ts';
import { selectTab } from '../../navigation/layout-store.ts';
import { openSystemBrowser } from '../../platform/system-browser.ts';
import {
  showErrorToast,
  useCommand,
  useIsConnected,
  useItems,
  useSessionScope,
} from '../../services/index.ts';
import { describeOutboxRefusal } from '../prompts/describe-refusal.ts';
import { showTerminal } from '../terminals/terminal-selection.ts';

/** After this long without progress, the step may be waiting for the user at the desk. */
const STALL_DELAY_MS = 15_000;
const STALL_TEXT =
  'Still running. It may be waiting for a hook, or for a passphrase on your desktop.';
const OFFLINE_TEXT = 'It continues on your desktop. The result appears when you reconnect.';
const MAX_DETAIL_LENGTH = 120;
const TONES = {
  running: 'info',
  succeeded: 'success',
  conflicted: 'warning',
  failed: 'danger',
  cancelled: 'info',
} as const;

type BannerActions = NonNullable<ComponentProps<typeof Banner>['actions']>;

function useIsStalled(operation: GitOperation): boolean {
  const [stalledOperation, setStalledOperation] = useState<GitOperation>();
  useEffect(() => {
    // A set-up reports to its terminal.
    if (operation.state !== 'running' || operation.kind === 'setup') return;
    const timer = setTimeout(() => setStalledOperation(operation), STALL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [operation]);
  return stalledOperation === operation;
}

interface OperationBannerProps {
  operation: GitOperation;
  style?: StyleProp<ViewStyle>;
}

/** An operation's progress or outcome, with what the user can do about it. */
export function OperationBanner({ operation, style }: OperationBannerProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const { id: operationId, kind, state, text, output, agentPrompt, url, terminalId } = operation;
  const [isOutputOpen, setIsOutputOpen] = useState(false);
  const [terminal] = useItems(host.stores.terminals, ({ id }) => id === terminalId);
  const cancellation = useCommand(host, 'gitOperation.cancel');
  const dismissal = useCommand(host, 'gitOperation.dismiss');
  const setup = useCommand(host, 'worktree.runSetup');
  const [delegatedId, setDelegatedId] = useState<string>();
  const isConnected = useIsConnected(host);
  const isStalled = useIsStalled(operation) && isConnected;
  const isRunning = state === 'running';

  function sendToAgent(prompt: string): void {
    const result = host.outbox.send({ sessionId, text: prompt });
    if (result.ok) {
      setDelegatedId(operationId);
      selectTab(sessionId, 'chat');
    } else showToast(describeOutboxRefusal(result.reason), 'danger');
  }

  const actions: BannerActions[number][] = [];
  if (terminal) actions.push({ label: 'Terminal', onPress: () => showTerminal(terminal) });
  if (isRunning)
    actions.push({
      label: 'Cancel',
      onPress: () => cancellation.mutate({ sessionId, operationId }),
    });
  else if (output !== '')
    actions.push({ label: 'Show output', onPress: () => setIsOutputOpen(true) });
  if (kind === 'setup' && (state === 'failed' || state === 'cancelled'))
    actions.push({ label: 'Run again', onPress: () => setup.mutate({ sessionId }) });
  if (agentPrompt !== undefined && delegatedId !== operationId)
    actions.push({ label: 'Ask the agent to resolve it', onPress: () => sendToAgent(agentPrompt) });
  if (url !== undefined)
    actions.push({
      label: 'Open',
      onPress: () => void openSystemBrowser(url).catch(showErrorToast),
    });

  const lastLine = output.slice(output.lastIndexOf('\n') + 1).slice(0, MAX_DETAIL_LENGTH);
  const progressText = isStalled ? STALL_TEXT : lastLine || undefined;
  return (
    <>
      <Banner
        tone={TONES[state]}
        icon={isRunning ? Loader : undefined}
        message={text}
        detail={isRunning && !isConnected ? OFFLINE_TEXT : progressText}
        actions={actions}
        onDismiss={isRunning ? undefined : () => dismissal.mutate({ sessionId, operationId })}
        style={style}
      />
      {isOutputOpen && (
        <Sheet title={text} isLarge onClose={() => setIsOutputOpen(false)}>
          <Text selectable variant="code">
            {output}
          </Text>
        </Sheet>
      )}
    </>
  );
}

/** The session's latest operation, until it is dismissed or the next turn starts. */
export function SessionOperationBanner({ style }: Pick<OperationBannerProps, 'style'>): ReactNode {
  const { host, sessionId } = useSessionScope();
  const operation = useStore(host.stores.gitOperations, (operations) => operations.get(sessionId));
  return operation && <OperationBanner key={operation.id} operation={operation} style={style} />;
}
