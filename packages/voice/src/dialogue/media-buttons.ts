import { findFirstReadout, isSkippable } from '../output/readout-queue.ts';
import type { DialogueEvent } from './events.ts';
import { isAudioSuspended } from './microphone.ts';
import { removeReadouts } from './readout-actions.ts';
import { findNextReadout, isControllable, resumeInterruptedReadouts } from './readouts.ts';
import type { Action, DialogueState } from './state.ts';

/** A stopped request was not heard, so it is read again from its start. */
function continueReading({ request }: DialogueState): Action[] {
  const isUnheard = request?.phase.name === 'unheard' && !request.isDismissed;
  return [
    { type: 'keepReadingPressed' },
    ...(isUnheard ? [{ type: 'announcementRequested' } as const] : []),
  ];
}

function skipReadout(state: DialogueState): Action[] {
  const { owner } = state.audio;
  if (isAudioSuspended(state) || (owner.name === 'app' && !isSkippable(owner.readout))) return [];
  const currentId = findFirstReadout(state.readouts.queue, isControllable(state))?.id;
  return [removeReadouts(({ id }) => id === currentId), resumeInterruptedReadouts(state)];
}

/** The buttons control only what is read. None of them decides, answers or stops an agent. */
export function handleMediaButtons(event: DialogueEvent, state: DialogueState): Action[] {
  if (event.type !== 'mediaButtonPressed' || !state.environment.settings.mediaButtons) return [];
  if (event.button === 'skip') return skipReadout(state);
  // A readout also counts as playing during its listening interval.
  const isPlaying = state.audio.owner.name === 'app' || findNextReadout(state) !== undefined;
  return event.button === 'toggle' && isPlaying
    ? [{ type: 'stopSpeakingPressed' }]
    : continueReading(state);
}
