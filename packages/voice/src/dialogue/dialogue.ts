import { getAudioDeadline, INITIAL_AUDIO, reduceAudio } from './audio.ts';
import { announceBackgroundSessions } from './background-sessions.ts';
import { reduceCanSpeak } from './background-speech.ts';
import { runCommands } from './commands.ts';
import { INITIAL_CONNECTIONS, reduceConnections } from './connections.ts';
import { getDeliveryDeadline, INITIAL_DELIVERY, reduceDelivery } from './delivery.ts';
import { getDictationDeadline, reduceDictation } from './dictation.ts';
import type { Effect } from './effects.ts';
import type { DialogueEvent } from './events.ts';
import { reduceFocus } from './focus.ts';
import { getFollowUpDeadline, reduceFollowUp } from './follow-up.ts';
import { announceGitOperations } from './git-operations.ts';
import { reduceHosts } from './host-changes.ts';
import { handleInterruptions } from './interruptions.ts';
import { INITIAL_LAST_UTTERANCE, reduceLastUtterance } from './last-utterance.ts';
import { reduceLiveReadouts } from './live-readouts.ts';
import { handleMediaButtons } from './media-buttons.ts';
import { getMediaSessionDeadline, reduceMediaSession } from './media-session.ts';
import { reduceMicrophone } from './microphone.ts';
import { reduceNotifications } from './notifications.ts';
import { getProgressDeadline, reduceProgress } from './progress.ts';
import { reduceReadEverything } from './read-everything.ts';
import { INITIAL_READOUTS, reduceReadouts } from './readouts.ts';
import { INITIAL_REPLIES, reduceReplies } from './replies.ts';
import { reduceRequest } from './request.ts';
import { reduceReview } from './review.ts';
import type {
  Action,
  Concerns,
  DialogueState,
  DialogueEnvironment,
  Reducer,
  Transition,
} from './state.ts';
import { announceStoppedWork } from './stopped-work.ts';
import { reduceVocabulary } from './vocabulary.ts';
import { reduceInterruption } from './voice-interruption.ts';

const reduceEnvironment: Reducer<DialogueEnvironment> = (environment, event) => {
  if (event.type !== 'environmentChanged') return [environment];
  const next = { ...environment, ...event.changes };
  const { isForeground } = next;
  return isForeground === environment.isForeground
    ? [next]
    : [next, { type: 'foregroundChanged', isForeground }];
};

/** A reducer sees the concerns above it after the event, and those below it before. */
const REDUCERS: { [Name in keyof Concerns]: Reducer<Concerns[Name]> } = {
  environment: reduceEnvironment,
  hosts: reduceHosts,
  focus: reduceFocus,
  microphone: reduceMicrophone,
  vocabulary: reduceVocabulary,
  readouts: reduceReadouts,
  liveReadouts: reduceLiveReadouts,
  interruption: reduceInterruption,
  audio: reduceAudio,
  replies: reduceReplies,
  readEverything: reduceReadEverything,
  progress: reduceProgress,
  connections: reduceConnections,
  notifications: reduceNotifications,
  request: reduceRequest,
  dictation: reduceDictation,
  followUp: reduceFollowUp,
  delivery: reduceDelivery,
  lastUtterance: reduceLastUtterance,
  review: reduceReview,
  canSpeak: reduceCanSpeak,
  mediaSession: reduceMediaSession,
};
const CONCERN_NAMES = Object.keys(REDUCERS) as (keyof Concerns)[];

/** The behavior that needs no state of its own. */
const STATELESS_HANDLERS = [
  runCommands,
  handleInterruptions,
  announceStoppedWork,
  announceBackgroundSessions,
  announceGitOperations,
  handleMediaButtons,
];

export function createDialogueState(environment: DialogueEnvironment, now: number): DialogueState {
  return {
    now,
    environment,
    hosts: new Map(),
    focus: { session: null, isTouchLocked: false },
    microphone: { name: 'closed' },
    vocabulary: [],
    readouts: INITIAL_READOUTS,
    liveReadouts: new Map(),
    audio: INITIAL_AUDIO,
    replies: INITIAL_REPLIES,
    readEverything: null,
    progress: { name: 'idle' },
    connections: INITIAL_CONNECTIONS,
    request: null,
    followUp: { name: 'none' },
    dictation: { name: 'off' },
    delivery: INITIAL_DELIVERY,
    lastUtterance: INITIAL_LAST_UTTERANCE,
    review: null,
    interruption: null,
    canSpeak: environment.isForeground,
    mediaSession: { name: 'off' },
    notifications: new Map(),
  };
}

function reduceConcern<Name extends keyof Concerns>(
  name: Name,
  event: DialogueEvent,
  state: DialogueState,
): Transition<Concerns[Name]> {
  return REDUCERS[name](state[name], event, state);
}

function reduceDialogue(
  initialState: DialogueState,
  event: DialogueEvent,
): Transition<DialogueState> {
  let state = initialState;
  const raisedActions: Action[] = [];
  for (const name of CONCERN_NAMES) {
    const transition = reduceConcern(name, event, state);
    if (transition[0] !== state[name]) state = { ...state, [name]: transition[0] };
    if (transition.length > 1) raisedActions.push(...(transition.slice(1) as Action[]));
  }
  for (const handleEvent of STATELESS_HANDLERS) raisedActions.push(...handleEvent(event, state));
  return [state, ...raisedActions];
}

/**
 * Applies `actions` and, depth first, every event that they raise. Playback is scheduled last, so
 * no readout starts on a half-applied change.
 */
export function advanceDialogue(
  initialState: DialogueState,
  actions: readonly Action[],
  now: number,
): { state: DialogueState; effects: Effect[] } {
  let state = { ...initialState, now };
  const effects: Effect[] = [];

  function applyAction(action: Action): void {
    if ('effect' in action) {
      effects.push(action);
      return;
    }
    const [nextState, ...raisedActions] = reduceDialogue(state, action);
    state = nextState;
    raisedActions.forEach(applyAction);
  }

  actions.forEach(applyAction);
  applyAction({ type: 'stateSettled' });
  applyAction({ type: 'queueSettled' });
  return { state, effects };
}

/** When the dialogue needs a `deadlineReached` event. `Infinity` if it waits for nothing. */
export function getNextDeadline(state: DialogueState): number {
  return Math.min(
    getAudioDeadline(state),
    getDeliveryDeadline(state),
    getDictationDeadline(state),
    getFollowUpDeadline(state),
    getMediaSessionDeadline(state),
    getProgressDeadline(state),
    state.connections.gracePeriodEndsAt ?? Infinity,
  );
}
