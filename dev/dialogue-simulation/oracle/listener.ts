import {
  findRequestId,
  findSessionId,
  GRANT_SHEET_PREFIX,
  listReplySentenceIds,
} from '../content.ts';
import type { Observer, UserSpeech, SystemProbe } from '../observations.ts';

const UNFINISHED_SENTENCE_TIMEOUT_MS = 3000;
const QUESTION_TIMEOUT_MS = 15_000;

/** What a "yes" to each of the app's questions means. */
const CONFIRMATIONS: readonly (readonly [pattern: RegExp, meaning: string])[] = [
  [/^.*Did you (?:say|mean) "?(add to tasks|[^"?]+).*$/, '$1'],
  [/^.*Switch to (\w+).*\?.*$/, 'switch to $1'],
  [/^Undo the last changes\?.*That restores.*That deletes.*$/, 'restore SESSION'],
  [/^Stop the agent\?.*$/, 'stop the agent'],
  [/^Clear (\w+)\?.*$/, 'clear $1'],
];

/** Saying a command again also confirms its question. */
const REPEATED_COMMAND = /^(undo that, restore|clear session, clear) \w+$/;

export interface HeardRequest {
  /** For a grant's own sheet, which has no name, `GRANT_SHEET_PREFIX`. */
  id: string;
  /** The session that the listener attributes it to. */
  sessionId: string | null;
  /** Null if the request was read on the screen. */
  sentences: readonly string[] | null;
}

/** The latest utterance, and what the user knew when it began. */
export interface SpeechContext {
  speech: UserSpeech;
  sessionId: string | null;
  request: HeardRequest | null;
  /** What the user has asked for beyond doubt: clearly, or by a clear "yes" to a heard question. */
  intent: string | null;
  isRecognized: boolean;
}

/** Models what a user knows from the audio alone, or from the screen if there is no audio. */
export interface Listener {
  observe: Observer;
  getContext: () => SpeechContext | null;
  /** The intent of the latest utterance, once it has been recognized. */
  getIntent: () => string | null;
  getRequest: () => HeardRequest | null;
}

function isDecision(meaning: string | null): boolean {
  return meaning === 'approve' || meaning === 'reject';
}

export function createListener(system: SystemProbe): Listener {
  let namedSessionId: string | null = null;
  let request: HeardRequest | null = null;
  let displayed: { requestId: string | null; question: string } | null = null;
  /** The completed sentences since the user last spoke. */
  let recentSentences: string[] = [];
  let questionEndsAt = 0;
  /** Unlike `questionEndsAt`, a later sentence does not reset it. */
  let confirmationEndsAt = Infinity;
  let openSentence: { sessionId: string | null; endsAt: number } | null = null;
  let context: SpeechContext | null = null;

  function findMentionedRequestId(text: string): string | undefined {
    const [oldestApproval] = [...system.stores.approvals.getState().values()].filter(
      ({ sessionId }) => sessionId === system.getShownSessionId(),
    );
    const isGrantSheet =
      text.startsWith('Allow project edits') && oldestApproval?.action.type === 'grant';
    return isGrantSheet ? GRANT_SHEET_PREFIX : findRequestId(text);
  }

  /** Even a part of a sentence can draw the user's attention to something else. */
  function startSentence(text: string): void {
    questionEndsAt = 0;
    // A task quotes the user, whose words can contain the label of a deleted session.
    const sessionId = text.startsWith('Added the task') ? undefined : findSessionId(text);
    if (sessionId !== undefined && sessionId !== system.getShownSessionId()) {
      namedSessionId = sessionId;
      request = null;
    }
    if ((findMentionedRequestId(text) ?? request?.id) !== request?.id) request = null;
  }

  function completeSentence(text: string): void {
    const id = findMentionedRequestId(text);
    if (findSessionId(text) === system.getShownSessionId())
      namedSessionId = system.getShownSessionId();
    if (id !== undefined) request ??= { id, sessionId: namedSessionId, sentences: [] };
    if (request?.sentences) {
      request = { ...request, sessionId: namedSessionId, sentences: [...request.sentences, text] };
    }
    const startsQuestion = /^(Did you|Switch to|Undo the|Clear |Stop the agent)/.test(text);
    // After the agent's words, a "yes" may refer to them.
    const isReply = listReplySentenceIds(text).length > 0;
    recentSentences = startsQuestion || isReply ? [text] : [...recentSentences, text];
    const endsQuestion = text === 'Yes or no?' && !recentSentences.includes('<failed>');
    questionEndsAt = endsQuestion ? system.now() + QUESTION_TIMEOUT_MS : 0;
    if (text === 'Yes or no?') confirmationEndsAt = system.now() + QUESTION_TIMEOUT_MS;
  }

  function findConfirmedMeaning(): string | null {
    if (system.now() > confirmationEndsAt) return null;
    const question = recentSentences.join(' ');
    if (!recentSentences.some((sentence) => sentence.endsWith('Yes or no?'))) return null;
    const confirmation = CONFIRMATIONS.find(([pattern]) => pattern.test(question));
    return confirmation
      ? question.replace(...confirmation).replace('SESSION', system.getShownSessionId() ?? '')
      : null;
  }

  function findIntent(speech: UserSpeech): string | null {
    const { meaning, mode } = speech;
    // Over a readout, only what controls the readout acts unconfirmed, and that sends no command.
    if (speech.overlap) return null;
    // A bare "stop" interrupts a readout, so it is expected to overlap one.
    const isClipped = speech.isStartClipped && meaning !== 'stop';
    if (speech.isUncertain || speech.isAmbiguous || isClipped || mode === 'paused') return null;
    if (mode === 'dictating')
      return meaning === 'send that' || meaning === 'scratch that' ? meaning : null;
    const continuesSentence =
      openSentence?.sessionId === system.getShownSessionId() && system.now() < openSentence.endsAt;
    if (continuesSentence && !meaning?.startsWith('stop')) return null;
    const confirmedMeaning = findConfirmedMeaning();
    const isOtherQuestionOpen =
      system.now() < questionEndsAt && !isDecision(confirmedMeaning ?? meaning);
    if (isDecision(meaning) && isOtherQuestionOpen) return null;
    // "Approve it" is no decision, but it is a "yes" to "Did you say approve?".
    const echoesQuestion = speech.text.toLowerCase() === `${confirmedMeaning} it.`;
    const isConfirmation =
      meaning === 'yes' ||
      echoesQuestion ||
      REPEATED_COMMAND.test(`${meaning}, ${confirmedMeaning}`);
    return isConfirmation ? confirmedMeaning : meaning;
  }

  function readScreen(): void {
    if (!displayed) return;
    const { requestId: id, question } = displayed;
    namedSessionId = system.getShownSessionId();
    request =
      id === null
        ? null
        : { id: id.replace(/^(grant)\d+/, '$1'), sessionId: namedSessionId, sentences: null };
    recentSentences = [question];
    confirmationEndsAt = Infinity;
  }

  const observe: Observer = (observation) => {
    switch (observation.type) {
      case 'playbackStarted':
        startSentence(observation.text);
        break;
      case 'playbackEnded':
        if (observation.result === 'completed') completeSentence(observation.text);
        break;
      case 'screenRead':
        displayed = observation;
        readScreen();
        break;
      case 'deviceChanged':
        // It precedes the change, so this is the last screen before the audio returns.
        if (!system.hasSpokenOutput()) readScreen();
        break;
      case 'sessionShown':
        namedSessionId = observation.sessionId;
        request = null;
        recentSentences = [];
        break;
      case 'tapped':
        if (observation.tap === 'requestDismissed') request = null;
        if (observation.tap === 'stopAgentPressed') openSentence = null;
        break;
      case 'speechStarted': {
        const { speech } = observation;
        if (!system.hasSpokenOutput()) readScreen();
        const sessionId = system.getShownSessionId();
        context = { speech, sessionId, request, intent: findIntent(speech), isRecognized: false };
        break;
      }
      case 'speechRecognized': {
        if (!context) break;
        const { speech, sessionId } = context;
        const endsAt = system.now() + UNFINISHED_SENTENCE_TIMEOUT_MS;
        context.isRecognized = true;
        openSentence = speech.isUnfinished && !speech.mode ? { sessionId, endsAt } : null;
        recentSentences = [];
        break;
      }
      case 'speechCutOff':
        openSentence = null;
        break;
      default:
    }
  };

  return {
    observe,
    getContext: () => context,
    getIntent: () => (context?.isRecognized ? context.intent : null),
    getRequest: () => request,
  };
}
