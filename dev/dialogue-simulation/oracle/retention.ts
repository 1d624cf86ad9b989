import assert from 'node:assert/strict';
import { listItemNames, listReplySentenceIds, SESSION_IDS } from '../content.ts';
import type { Observer, SystemProbe } from '../observations.ts';
import type { Listener } from './listener.ts';

/** Asserts that "read everything" reaches every unread sentence. */
export function monitorReplyRetention(system: SystemProbe): Observer {
  const heardIds = new Set<string>();
  return (observation) => {
    if (observation.type === 'playbackEnded' && observation.result === 'completed') {
      for (const id of listReplySentenceIds(observation.text)) heardIds.add(id);
    } else if (observation.type === 'everythingRead') {
      const unreadId = system
        .listReplySentences(observation.sessionId)
        .find((id) => !heardIds.has(id));
      assert(unreadId === undefined, `"read everything" does not reach "${unreadId}"`);
    }
  };
}

/** Asserts that the shown session's final reply is read, unless the user's input has skipped it. */
export function monitorFinalReply(system: SystemProbe): Observer {
  const playedOrSkippedIds = new Set<string>();
  return (observation) => {
    const { type } = observation;
    const isSilent = type === 'deviceChanged' && !system.hasSpokenOutput();
    const sessionId = system.getShownSessionId() ?? '';
    if (type === 'playbackStarted') {
      for (const id of listReplySentenceIds(observation.text)) playedOrSkippedIds.add(id);
    } else if (['speechRecognized', 'tapped', 'buttonPressed'].includes(type) || isSilent) {
      for (const id of SESSION_IDS.flatMap(system.listReplySentences)) playedOrSkippedIds.add(id);
    } else if (type === 'runEnded' && system.hasSpokenOutput()) {
      const [firstId] = system.listFinalReplySentences(sessionId);
      assert(
        firstId === undefined || playedOrSkippedIds.has(firstId),
        `"${firstId}", the final reply of ${sessionId}, was not read`,
      );
    }
  };
}

/** Asserts that each utterance reaches its own session once, or that session's draft. */
export function monitorSpeechRetention(system: SystemProbe, listener: Listener): Observer {
  /** By item name. */
  const sessionIds = new Map<string, string>();
  const submittedNames = new Set<string>();
  const unaccountedNames = new Set<string>();
  /** Since these began, the app has neither mentioned the draft nor played the failure's earcon. */
  const unreportedNames = new Set<string>();

  function recordSpeech(): void {
    const context = listener.getContext();
    if (!context?.sessionId || context.speech.mode === 'paused') return;
    const { speech, sessionId } = context;
    // It could be an echo, so the app only says that the readout is paused.
    if (speech.overlap === 'short') return;
    if (speech.meaning === 'scratch that' || speech.meaning === 'cancel dictation')
      unaccountedNames.clear();
    for (const name of listItemNames(speech.text)) {
      if (!submittedNames.has(name)) unaccountedNames.add(name);
      // The app asks about a doubtful task or free-text answer, and the user may decline it.
      const acceptsFreeText = [...system.stores.questions.getState().values()].some(
        (question) => question.sessionId === sessionId && question.fields[0]?.allowsFreeText,
      );
      if (acceptsFreeText || speech.meaning !== context.intent) unaccountedNames.delete(name);
    }
  }

  return (observation) => {
    if (!system.hasSpokenOutput()) unreportedNames.clear();
    switch (observation.type) {
      case 'speechStarted':
        for (const name of listItemNames(observation.speech.text)) {
          sessionIds.set(name, system.getShownSessionId() ?? '');
          if (!observation.speech.mode) unreportedNames.add(name);
        }
        break;
      case 'speechRecognized':
      case 'speechCutOff':
        recordSpeech();
        break;
      case 'playbackStarted':
        if (/draft|<failed>/.test(observation.text)) unreportedNames.clear();
        // Words that the app has asked about are not dropped silently.
        for (const name of listItemNames(observation.text)) unaccountedNames.delete(name);
        break;
      case 'screenRead':
        for (const name of listItemNames(observation.question)) unaccountedNames.delete(name);
        break;
      case 'messageSubmitted':
        for (const name of listItemNames(observation.text)) {
          const sessionId = sessionIds.get(name);
          assert(
            sessionId === observation.sessionId,
            `${name} was meant for ${sessionId}, not ${observation.sessionId}`,
          );
          assert(!submittedNames.has(name), `${name} was submitted twice`);
          submittedNames.add(name);
          unaccountedNames.delete(name);
        }
        break;
      case 'commandSent':
        for (const name of listItemNames(JSON.stringify(observation.input)))
          unaccountedNames.delete(name);
        break;
      case 'runEnded':
        for (const name of unaccountedNames) {
          const sessionId = sessionIds.get(name) ?? '';
          const isDeleted = !system.stores.sessions.getState().has(sessionId);
          assert(
            isDeleted || listItemNames(system.getDraft(sessionId)).includes(name),
            `${name} was neither sent nor saved in the draft of ${sessionId}`,
          );
          assert(!unreportedNames.has(name), `${name} was not sent, and the user was not told`);
        }
        break;
      default:
    }
  };
}
