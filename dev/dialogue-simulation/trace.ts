import type { Observation } from './observations.ts';

export interface TraceEntry {
  elapsedMs: number;
  observation: Observation;
}

const MAX_LINE_LENGTH = 160;

/** What shows that a set of runs has reached each behavior: a pattern for its line in the trace. */
const COUNTED_OUTCOMES = {
  utterances: /^user +ends/,
  sentences: /^app +says [^<]/,
  decisions: /^app +sends approval.decide/,
  grants: /^app +sends approval.decide.*grant/,
  answers: /^app +sends question.answer/,
  restores: /^app +sends checkpoint.restore/,
  stops: /^app +sends session.cancel/,
  messages: /^app +submits/,
  'spoken switches': /^screen .* by voice/,
  'refused decisions': /^app +says (Nothing was decided|Please wait)/,
  confirmations: /^app +says Yes or no/,
  'held queues': /^app +says \d+ messages? on hold/,
  dictations: /^app +says Dictating/,
  interruptions: /^user +begins.* over a readout/,
  'media buttons': /^user +presses/,
  'requests in the background': /^app +says Open the app/,
  'opened notifications': /^user +taps: notificationOpened/,
  'cut-off utterances': /^user +is cut off/,
  'failed sentences': /^app +\(failed/,
  'replayed events': /^host +replayed/,
  'replays with a gap': /^host +replayed message.gap/,
  'whole snapshots': /^host +whole snapshot/,
  'partial snapshots': /^host +partial snapshot/,
};

/** Returns null for an observation that adds nothing for a reader. */
export function describeObservation(observation: Observation): string | null {
  switch (observation.type) {
    case 'speechStarted': {
      const { text, mode, isUncertain, isStartClipped, overlap } = observation.speech;
      const notes = [
        mode,
        isUncertain && 'uncertain',
        isStartClipped && 'clipped',
        overlap && `${overlap} over a readout`,
      ].filter(Boolean);
      return `user   begins "${text}" ${notes.join(', ')}`;
    }
    case 'speechRecognized':
      return `user   ends "${observation.speech.text}"`;
    case 'speechCutOff':
      return 'user   is cut off';
    case 'tapped':
      return `user   taps: ${observation.tap}`;
    case 'buttonPressed':
      return `user   presses ${observation.button}`;
    case 'playbackStarted':
      return `app    says ${observation.text}`;
    case 'playbackEnded':
      return observation.result === 'completed' ? null : `app    (${observation.result})`;
    case 'commandSent':
      if (observation.commandType === 'git.vocabulary') return null;
      return `app    sends ${observation.commandType} ${JSON.stringify(observation.input)}`;
    case 'messageSubmitted':
      return `app    submits "${observation.text}" to ${observation.sessionId}`;
    case 'ackReceived':
      if (observation.commandType === 'git.vocabulary') return null;
      return `host   ${observation.result instanceof Error ? 'fails' : 'acks'} ${observation.commandType}`;
    case 'eventReceived':
      return `host   ${observation.summary}`;
    case 'sessionShown':
      return `screen shows ${observation.sessionId}, by ${observation.cause}`;
    case 'screenRead':
      return `screen has the sheet ${observation.requestId} ${observation.question}`;
    case 'deviceChanged':
      return `phone  ${observation.change}`;
    default:
      return `       ${observation.type}`;
  }
}

export function formatTrace(trace: readonly TraceEntry[]): string {
  return trace
    .flatMap(({ elapsedMs, observation }) => {
      const line = describeObservation(observation)?.slice(0, MAX_LINE_LENGTH);
      return line === undefined ? [] : `${(elapsedMs / 1000).toFixed(2).padStart(8)} ${line}`;
    })
    .join('\n');
}

export function addOutcomeCounts(counts: Map<string, number>, trace: readonly TraceEntry[]): void {
  const lines = trace.flatMap(({ observation }) => describeObservation(observation) ?? []);
  for (const [name, pattern] of Object.entries(COUNTED_OUTCOMES)) {
    counts.set(name, (counts.get(name) ?? 0) + lines.filter((line) => pattern.test(line)).length);
  }
}
