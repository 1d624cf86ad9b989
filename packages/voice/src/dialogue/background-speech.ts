import { BACKGROUND_PHRASES } from '../locales/en/dialogue/background.ts';
import { hasKey } from '../output/readout-queue.ts';
import { queueSessionReadout } from './live-readouts.ts';
import { removeReadouts } from './readout-actions.ts';
import { ANNOUNCEMENT_KEY } from './request-announcement.ts';
import { getRequestKind } from './session-summary.ts';
import type { Action, DialogueState, Reducer } from './state.ts';

const HINT_KEY = 'openApp';

/** Whether the app, once in the background, keeps running and may make a sound. */
export function canSoundInBackground({ environment, mediaSession }: DialogueState): boolean {
  if (!environment.settings.backgroundRunning) return false;
  if (environment.backgroundSupport !== 'phone') return environment.backgroundSupport === 'desktop';
  return mediaSession.name !== 'off' && !mediaSession.isInterrupted;
}

/** In the background, bystanders would hear what a phone's loudspeaker says. */
export function canSpeak(state: DialogueState): boolean {
  const { isForeground, audioRoute, settings } = state.environment;
  const isRouteAllowed = audioRoute !== 'loudspeaker' || settings.speaksOnLoudspeaker;
  return isForeground || (isRouteAllowed && canSoundInBackground(state));
}

/** A request ends with a question, which the closed microphone cannot hear the answer to. */
function sayHowToAnswer({ request }: DialogueState): Action[] {
  if (!request) return [];
  return [
    queueSessionReadout(request, { kind: 'feedback', key: HINT_KEY }, (target) =>
      getRequestKind(target) ? [BACKGROUND_PHRASES.openApp] : [],
    ),
  ];
}

/**
 * Stores `canSpeak` as of the last step. Speech that becomes possible in the background, as when a
 * headset connects, begins with what needs the user.
 */
export const reduceCanSpeak: Reducer<boolean> = (couldSpeak, event, state) => {
  const { isForeground } = state.environment;
  switch (event.type) {
    case 'stateSettled': {
      const isPossible = canSpeak(state);
      return isPossible === couldSpeak || isForeground
        ? [isPossible]
        : [isPossible, { type: 'backgroundSpeechChanged', isPossible }];
    }
    case 'foregroundChanged':
      return [couldSpeak, removeReadouts(hasKey(HINT_KEY))];
    case 'readoutEnded':
      return event.readout.key === ANNOUNCEMENT_KEY && event.wasHeard && !isForeground
        ? [couldSpeak, ...sayHowToAnswer(state)]
        : [couldSpeak];
    default:
      return [couldSpeak];
  }
};
