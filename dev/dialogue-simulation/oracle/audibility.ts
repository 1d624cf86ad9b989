import assert from 'node:assert/strict';
import type { Observer, SystemProbe } from '../observations.ts';

/** The longest sentence or hang, which the earcon does not interrupt. */
const MAX_EARCON_DELAY_MS = 25_000;
/** In the background, only the recognition of the last utterance can delay the earcon. */
const MAX_BACKGROUND_EARCON_DELAY_MS = 5000;

/** The client sends or repeats these by itself. */
const AUTOMATIC_COMMANDS = [
  'git.vocabulary',
  'message.list',
  'session.get',
  'session.list',
  'user.message',
];

/** Asserts that each utterance and each end of listening is followed by a sound. */
export function monitorAudibility(system: SystemProbe): Observer {
  /** A later utterance, a touch or a change of the settings supersedes it. */
  let unansweredText: string | null = null;
  let isSuperseded = false;
  let listeningEndedAt = Infinity;
  let backgroundedAt = 0;

  return (observation) => {
    if (!system.getSettings().readouts) listeningEndedAt = Infinity;
    assert(
      system.now() - listeningEndedAt < MAX_EARCON_DELAY_MS,
      'listening ended without an earcon',
    );
    isSuperseded ||= !system.hasSpokenOutput();
    switch (observation.type) {
      case 'speechStarted':
        isSuperseded = false;
        unansweredText = null;
        break;
      case 'speechRecognized':
      case 'speechCutOff':
        if (!observation.speech.mode) unansweredText = observation.speech.text;
        break;
      case 'buttonPressed':
        isSuperseded = true;
        break;
      case 'tapped':
      case 'sessionShown':
        isSuperseded ||= observation.type === 'tapped' || observation.cause === 'touch';
        break;
      case 'deviceChanged':
        if (observation.change === 'background') backgroundedAt = system.now();
        if (observation.change !== 'foreground') break;
        assert(
          system.now() - Math.max(listeningEndedAt, backgroundedAt) <
            MAX_BACKGROUND_EARCON_DELAY_MS,
          'listening ended without an earcon in the background',
        );
        break;
      case 'listeningEnded':
        if (system.getSettings().readouts)
          listeningEndedAt = Math.min(listeningEndedAt, system.now());
        break;
      case 'playbackStarted':
        if (observation.text === '<paused>') listeningEndedAt = Infinity;
        isSuperseded ||= !observation.text.startsWith('Still working');
        break;
      case 'outcomeDue':
      case 'silenceElapsed':
        assert(
          isSuperseded || unansweredText === null,
          `"${unansweredText}" had no audible outcome`,
        );
        break;
      default:
    }
  };
}

/** Asserts that the outcome of a failed command or an undelivered message is the failure's earcon. */
export function monitorFailures(system: SystemProbe): Observer {
  const silentFailures = new Set<string>();
  let previousUndeliveredCount = 0;

  return (observation) => {
    const undeliveredCount = system.countUndeliveredMessages();
    if (undeliveredCount > previousUndeliveredCount) {
      silentFailures.add(previousUndeliveredCount === 0 ? 'user.message' : 'a further message');
    }
    if (undeliveredCount === 0) silentFailures.delete('user.message');
    previousUndeliveredCount = undeliveredCount;
    if (!system.getSettings().readouts) {
      silentFailures.clear();
      return;
    }
    switch (observation.type) {
      case 'ackReceived': {
        const { commandType, result } = observation;
        if (result instanceof Error && !AUTOMATIC_COMMANDS.includes(commandType))
          silentFailures.add(commandType);
        break;
      }
      case 'playbackStarted':
        if (observation.text === '<failed>') silentFailures.clear();
        break;
      case 'silenceElapsed':
        assert(silentFailures.size === 0, `${[...silentFailures].join()} failed silently`);
        break;
      default:
    }
  };
}
