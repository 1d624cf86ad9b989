// Sequences that the random conversation reaches too rarely. They assert nothing: the oracle does.
import {
  createAgentDisturbance,
  combineDisturbances,
  createTap,
  removeSession,
  requestApproval,
  resolveOnOtherDevice,
  typePrompt,
  widenGrantOffers,
  writeReply,
} from './disturbances.ts';
import {
  applyToOtherSession,
  askOneField,
  combineSteps,
  disconnect,
  disturbAfter,
  expectOutcome,
  expireApprovals,
  finishTurn,
  playApprovalReadout,
  playQuestionReadout,
  listenToEnd,
  reconnect,
  setLatency,
  setReadouts,
  setSynthesisFaults,
  showSession,
  speak,
  speakUntilCutOff,
  waitFor,
  writeLongReply,
  type EpisodeStep,
} from './episode-steps.ts';
import type { Scenario } from './scenario.ts';
import { definePhrase, UNFINISHED_REQUEST } from './utterances.ts';

type Episodes = Record<string, EpisodeStep[]>;

const MESSAGE = definePhrase(null, ['Fix the test for ITEM.']);
const AMBIGUOUS_ANSWER = definePhrase('PostgreSQL', ['Two.'], { isAmbiguous: true });
const AMBIGUOUS_SWITCH = definePhrase('switch to website', ['Switch to web sight.'], {
  isAmbiguous: true,
});

const approve = combineSteps(speak('approve'), listenToEnd);
const confirm = combineSteps(speak('yes'), listenToEnd);
const approveUnclearly = combineSteps(speak('approve', { isUncertain: true }), listenToEnd);
const askToClear = combineSteps(speak('clear session'), listenToEnd);
const dismissRequest = createTap('requestDismissed');
const failNextSentence = setSynthesisFaults('failed', 'failed');
const showOtherSession = applyToOtherSession(showSession);
const playOtherApprovalReadout = combineSteps(
  applyToOtherSession(createAgentDisturbance(requestApproval)),
  listenToEnd,
);
const writeOtherReply = combineSteps(
  applyToOtherSession(createAgentDisturbance(writeReply)),
  listenToEnd,
);

function dictate(phrase: Parameters<typeof speak>[0]): EpisodeStep {
  return combineSteps(
    speak('start dictation'),
    listenToEnd,
    speak(phrase, { mode: 'dictating' }),
    speak('cancel dictation', { mode: 'dictating' }),
  );
}

/** Each needs sessions with no turn, so it precedes the random conversation. */
const OPENING_EPISODES: Episodes = {
  // Decisions
  dismissalBeforeConfirmation: [playApprovalReadout, approveUnclearly, dismissRequest, confirm],
  dismissalDuringFailedDecision: [
    playApprovalReadout,
    disturbAfter(/sends approval.decide/, combineDisturbances(dismissRequest, disconnect), approve),
    reconnect,
    listenToEnd,
    approve,
  ],
  clippedDecision: [
    createAgentDisturbance(requestApproval),
    waitFor(100),
    speak('approve', { isStartClipped: true }),
  ],
  failedAnnouncement: [
    disturbAfter(/says .*request\d/, failNextSentence, playApprovalReadout),
    approve,
  ],
  failedSessionName: [
    playOtherApprovalReadout,
    failNextSentence,
    playApprovalReadout,
    approve,
    approve,
  ],
  attentionListBeforeDecision: [
    playOtherApprovalReadout,
    playApprovalReadout,
    speak('what needs me'),
    listenToEnd,
    approve,
  ],
  decisionDuringFollowUp: [playApprovalReadout, askToClear, approve],
  approvedGrant: [playApprovalReadout, speak('allow edits'), listenToEnd, approve],
  widenedGrant: [
    playApprovalReadout,
    speak('allow edits'),
    listenToEnd,
    widenGrantOffers,
    listenToEnd,
    approve,
  ],
  grantForUnheardRequest: [
    playApprovalReadout,
    playOtherApprovalReadout,
    speak('allow edits'),
    listenToEnd,
    approve,
  ],
  replacedQuestion: [
    playQuestionReadout,
    speak(AMBIGUOUS_ANSWER),
    listenToEnd,
    resolveOnOtherDevice,
    askOneField,
    waitFor(100),
    confirm,
  ],
  questionDuringSpeech: [
    setReadouts(false),
    disturbAfter(/begins/, askOneField, speak('SQLite')),
    setReadouts(true),
  ],
  // Order
  requestAfterPausedReply: [
    writeLongReply,
    waitFor(100),
    speak(MESSAGE),
    requestApproval,
    listenToEnd,
  ],
  // Truth
  expiryDuringDecision: [
    playApprovalReadout,
    disturbAfter(/sends approval.decide/, expireApprovals, approve),
  ],
  turnEndDuringProgress: [
    typePrompt,
    disturbAfter(/says Still working/, finishTurn, waitFor(30_000)),
  ],
  retractionAfterReconnection: [
    disconnect,
    speak(MESSAGE),
    reconnect,
    listenToEnd,
    speak('scratch that'),
  ],
  // Audibility
  messageWithoutReply: [speak(MESSAGE), expectOutcome],
  offlineMessage: [disconnect, listenToEnd, speak(MESSAGE), expectOutcome, reconnect],
  cutOffMessage: [speakUntilCutOff(MESSAGE), expectOutcome],
  deletionDuringSentence: [speak(UNFINISHED_REQUEST), removeSession, waitFor(5000)],
  // Intent
  lateConfirmation: [askToClear, waitFor(20_000), confirm],
  earlyConfirmation: [failNextSentence, speak('clear session'), confirm],
  stoppedFollowUp: [
    disturbAfter(/says Clear/, createTap('stopSpeakingPressed'), askToClear),
    confirm,
  ],
  replyDuringFollowUp: [askToClear, createAgentDisturbance(writeReply), listenToEnd, confirm],
  switchBeforeFollowUp: [
    setLatency(400),
    speak('undo that'),
    showOtherSession,
    setLatency(),
    waitFor(1000),
    listenToEnd,
    confirm,
  ],
  deletionBeforeSwitch: [
    speak(AMBIGUOUS_SWITCH),
    listenToEnd,
    applyToOtherSession(removeSession, 'website'),
    waitFor(100),
    confirm,
  ],
  unclearAnswer: [playQuestionReadout, speak('SQLite', { isUncertain: true })],
  decisionInSentence: [playApprovalReadout, speak(UNFINISHED_REQUEST), approve],
  dictatedDecision: [playApprovalReadout, dictate('approve')],
  dictatedAnswer: [playQuestionReadout, dictate('SQLite')],
  dictatedMessage: [dictate(MESSAGE)],
  cutOffDuringPause: [
    speak('pause listening'),
    listenToEnd,
    speakUntilCutOff(MESSAGE, 'paused'),
    speak('resume listening', { mode: 'paused' }),
    createTap('listeningResumed'),
  ],
  // Stops
  stopDuringSentence: [speak(UNFINISHED_REQUEST), createTap('stopAgentPressed'), waitFor(5000)],
  objection: [typePrompt, waitFor(100), speak(definePhrase(null, ['Wait!'])), listenToEnd, confirm],
};

/** For retention. Any later speech may skip a reply, so these follow the random conversation. */
const CLOSING_EPISODES: Episodes = {
  turnEndWhileLoading: [
    writeOtherReply,
    setLatency(2000),
    applyToOtherSession(finishTurn),
    showOtherSession,
    waitFor(5000),
    setLatency(),
  ],
  resultShownOffline: [
    writeOtherReply,
    applyToOtherSession(finishTurn),
    listenToEnd,
    disconnect,
    showOtherSession,
    listenToEnd,
    reconnect,
  ],
};

/** Selects by `seed`, so that consecutive runs cover all of `episodes`. */
async function runEpisode(episodes: Episodes, scenario: Scenario, seed: number): Promise<void> {
  const stepLists = Object.values(episodes);
  const session = scenario.companion.sessions.get(scenario.phone.getShownSessionId() ?? '');
  if (session)
    await combineSteps(listenToEnd, ...(stepLists[seed % stepLists.length] ?? []))(
      scenario,
      session,
    );
}

export function runOpeningEpisode(scenario: Scenario, seed: number): Promise<void> {
  return runEpisode(OPENING_EPISODES, scenario, seed);
}

export function runClosingEpisode(scenario: Scenario, seed: number): Promise<void> {
  return runEpisode(CLOSING_EPISODES, scenario, seed);
}
