import type { RestoreTarget } from '@voice-coding/protocol';
import type { ReactNode } from 'react';
import {
  Banner,
  Button,
  ButtonRow,
  LoadingState,
  Sheet,
  showToast,
  Text,
} from '../../design-system/index.ts';
import {
  getErrorText,
  useCommand,
  useCommandQuery,
  useSessionScope,
} from '../../services/index.ts';
import { PlanDetails } from './plan-details.tsx';
import { ACTION_TEXTS, formatRestoreResult, getRestoreTitle } from './restore-text.ts';

interface RestoreSheetProps {
  target: RestoreTarget;
  onRestored?: (restoreId: string) => void;
  onClose: () => void;
}

/** Shows the plan for `target`, and executes exactly that plan once the user confirms. */
export function RestoreSheet({ target, onRestored, onClose }: RestoreSheetProps): ReactNode {
  const { host, sessionId } = useSessionScope();
  const planQuery = useCommandQuery(
    host,
    'checkpoint.plan',
    { sessionId, target },
    // A reconnection must not replace the plan that the user has read.
    { gcTime: 0, staleTime: 'static' },
  );
  const restore = useCommand(host, 'checkpoint.restore', {
    onSuccess(result, { planId }) {
      // A toast would cover the banner that follows a discard.
      if (target.type !== 'discard')
        showToast(formatRestoreResult(result), result.keptFiles.length > 0 ? 'warning' : 'success');
      onRestored?.(planId);
      onClose();
    },
    // The sheet shows the error.
    onError: () => undefined,
  });
  const error = planQuery.isFetching ? null : (restore.error ?? planQuery.error);
  const plan = planQuery.isFetching || error ? undefined : planQuery.data?.plan;
  const { label, hint } = ACTION_TEXTS[target.type];

  function planAgain(): void {
    restore.reset();
    void planQuery.refetch();
  }

  const footer = (
    <ButtonRow>
      <Button label="Cancel" disabled={restore.isPending} onPress={onClose} />
      {error ? (
        <Button label="Try again" onPress={planAgain} />
      ) : (
        <Button
          label={label}
          variant="primary"
          disabled={!plan}
          isLoading={restore.isPending}
          onPress={() => plan && restore.mutate({ sessionId, planId: plan.id })}
        />
      )}
    </ButtonRow>
  );
  return (
    <Sheet title={getRestoreTitle(target.type, plan)} onClose={onClose} footer={footer}>
      {error && <Banner tone="danger" message={getErrorText(error)} />}
      {!error && !plan && <LoadingState label="Comparing files…" />}
      {plan && (
        <>
          <PlanDetails plan={plan} />
          <Text variant="label" color="textMuted">
            {hint}
          </Text>
        </>
      )}
    </Sheet>
  );
}
