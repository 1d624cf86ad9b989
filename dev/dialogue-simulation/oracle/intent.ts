import assert from 'node:assert/strict';
import type { CommandType } from '@voice-coding/protocol';
import { listItemNames, OPTION_LABELS } from '../content.ts';
import type { Command, Observer, UserSpeech, SystemProbe } from '../observations.ts';
import type { Listener } from './listener.ts';

const INTENTS_BY_COMMAND: Partial<Record<CommandType, string[]>> = {
  'grant.request': ['allow edits'],
  'grant.revoke': ['ask me again'],
  'prompt.withdraw': ['scratch that'],
  'queue.clear': ['clear the queue'],
  'queue.resume': ['resume the queue'],
  'task.delete': ['scratch that'],
};

/** The intents of which one must precede `command`, or undefined if it needs none. */
function listRequiredIntents({ commandType, input }: Command): string[] | undefined {
  switch (commandType) {
    case 'approval.decide':
      return [input.approved ? 'approve' : 'reject'];
    case 'question.answer': {
      const values = Object.values(input.answers ?? {}).at(-1);
      return OPTION_LABELS.includes(values?.[0] ?? '') ? values : undefined;
    }
    case 'checkpoint.restore':
      return [`restore ${input.sessionId}`];
    case 'session.cancel':
      return input.turnId === undefined ? ['stop', 'stop the agent'] : undefined;
    case 'user.message':
      return input.text === '/clear' ? [`clear ${input.sessionId}`] : undefined;
    default:
      return INTENTS_BY_COMMAND[commandType];
  }
}

/** Asserts that only what the user has said or confirmed beyond doubt acts. */
export function monitorIntent(system: SystemProbe, listener: Listener): Observer {
  /** By item name. */
  const modes = new Map<string, UserSpeech['mode']>();
  let stopPressedAt: number | null = null;

  function assertIntent(action: string, intents: string[] | undefined): void {
    const intent = listener.getIntent();
    assert(intents?.includes(intent ?? '') ?? true, `${action} followed the intent "${intent}"`);
  }

  return (observation) => {
    switch (observation.type) {
      case 'tapped':
        if (observation.tap === 'stopAgentPressed') stopPressedAt = system.now();
        break;
      case 'commandSent':
        if (observation.commandType === 'session.cancel' && stopPressedAt === system.now()) break;
        assertIntent(observation.commandType, listRequiredIntents(observation));
        break;
      case 'sessionShown': {
        const { cause, sessionId } = observation;
        if (cause !== 'voice') break;
        assertIntent(`a switch to ${sessionId}`, [`switch to ${sessionId}`]);
        assert(
          system.stores.sessions.getState().has(sessionId ?? ''),
          `${sessionId} does not exist`,
        );
        break;
      }
      case 'speechStarted':
        for (const name of listItemNames(observation.speech.text))
          modes.set(name, observation.speech.mode);
        break;
      case 'messageSubmitted':
        for (const name of listItemNames(observation.text)) {
          assert(modes.get(name) !== 'paused', `${name} was said during a pause, and sent`);
          if (modes.get(name) === 'dictating') assertIntent(`the dictated ${name}`, ['send that']);
        }
        break;
      case 'runEnded': {
        const drafts = [...system.stores.sessions.getState().keys()].map(system.getDraft);
        const name = drafts.flatMap(listItemNames).find((item) => modes.get(item) === 'paused');
        assert(name === undefined, `${name} was said during a pause, and saved`);
        break;
      }
      default:
    }
  };
}
