// These commands bypass the network, so that the monitor knows the queue at the instant of each.
import type { SimulationState } from './simulation-state.ts';

export type QueueAction = (state: SimulationState, sessionId: string) => void;

export const stopAgent: QueueAction = ({ desktop, monitor }, sessionId) => {
  monitor.recordStop(sessionId);
  void desktop.request('session.cancel', { sessionId });
};

export const resumeQueue: QueueAction = ({ desktop, monitor }, sessionId) => {
  monitor.recordResume(sessionId);
  void desktop.request('queue.resume', { sessionId });
};

export const clearQueue: QueueAction = ({ desktop, monitor, removals }, sessionId) => {
  const { companion } = desktop;
  const prompts = monitor.getQueue(sessionId);
  for (const { id } of prompts) removals.set(id, 'requested');
  void desktop.request('queue.clear', { sessionId }).then(() => {
    if (desktop.companion !== companion) return;
    for (const { id } of prompts) removals.set(id, 'acknowledged');
  });
};

/** The companion refuses it during a turn of an agent without steering. */
export const sendNow: QueueAction = ({ random, desktop, monitor, reorderedIds }, sessionId) => {
  const prompt = random.pickItem(monitor.getQueue(sessionId));
  if (!prompt || monitor.approvalIdsBySpeech.has(prompt.id)) return;
  reorderedIds.add(prompt.id);
  monitor.allowDelivery(
    prompt.id,
    () =>
      void Promise.allSettled([
        desktop.request('prompt.sendNow', { sessionId, messageId: prompt.id }),
      ]),
  );
};
