import { READOUT_PHRASES } from '../locales/en/dialogue/readouts.ts';
import { findFirstReadout } from '../output/readout-queue.ts';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '../output/speech-synthesizer.ts';
import type { CommandHandlers } from './commands.ts';
import { readEverything } from './read-everything.ts';
import { removeReadouts, sayAnswer, sayFeedback, setReadoutsPaused } from './readout-actions.ts';
import { isControllable, resumeInterruptedReadouts } from './readouts.ts';
import type { Action, DialogueState } from './state.ts';

const SPEECH_RATE_STEP = 0.2;

function changeRate(direction: 'faster' | 'slower', state: DialogueState): Action[] {
  const { speechRate } = state.environment.settings;
  const step = direction === 'faster' ? SPEECH_RATE_STEP : -SPEECH_RATE_STEP;
  const rate = Math.min(
    MAX_SPEECH_RATE,
    Math.max(MIN_SPEECH_RATE, Number((speechRate + step).toFixed(1))),
  );
  const { changed, atLimit } = READOUT_PHRASES.rates[direction];
  return [
    { effect: 'setSpeechRate', rate },
    {
      type: 'environmentChanged',
      changes: { settings: { ...state.environment.settings, speechRate: rate } },
    },
    sayFeedback(rate === speechRate ? atLimit : changed),
    resumeInterruptedReadouts(state),
  ];
}

export const READOUT_COMMANDS = {
  repeat(target, { readouts: { last }, request }) {
    if (last?.kind === 'request' && request) return [{ type: 'announcementRequested' }];
    if (!last || last.kind === 'request') {
      return [sayFeedback(READOUT_PHRASES.nothingToRepeat)];
    }
    return [sayAnswer(target, last.sentences, last.namedSessionId ?? last.sessionId)];
  },
  skip(_target, state) {
    const currentId = findFirstReadout(state.readouts.queue, isControllable(state))?.id;
    return [
      removeReadouts(({ id }) => id === currentId),
      resumeInterruptedReadouts(state),
      sayFeedback({ soundName: 'sent' }),
    ];
  },
  stopTalking: (_target, state) => [
    removeReadouts(isControllable(state)),
    sayFeedback({ soundName: 'sent' }),
  ],
  keepReading(_target, state) {
    const readouts = state.readouts.queue.filter(isControllable(state));
    const hasMore = readouts.some(({ nextIndex, parts }) => nextIndex < parts.length);
    const resumption = setReadoutsPaused(isControllable(state), false);
    return hasMore ? [resumption] : [resumption, sayFeedback(READOUT_PHRASES.nothingMore)];
  },
  readEverything: (target, state) => [readEverything(target, state)],
  speakFaster: (_target, state) => changeRate('faster', state),
  speakSlower: (_target, state) => changeRate('slower', state),
} satisfies CommandHandlers;
