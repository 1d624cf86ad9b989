import { MAX_STREAM_REPLAY_LENGTH } from '@voice-coding/protocol';
import type { RecognizerAvailability } from '@voice-coding/voice';
import {
  createEditApproval,
  createGrantOffers,
  createQuestion,
  createReplySentence,
  listReplySentenceIds,
} from './content.ts';
import type { Tap } from './observations.ts';
import { pickOne, type Scenario } from './scenario.ts';
import type { SimulatedSession } from './simulated-session.ts';

export type Disturbance = (scenario: Scenario, session: SimulatedSession) => void;

const OUTAGE_DURATIONS_MS = [100, 1500, 6000, 15_000];
const MICROPHONE_FAULTS: RecognizerAvailability[] = [
  { status: 'suspended', cause: 'interruption' },
  { status: 'suspended', cause: 'failure' },
  { status: 'noMicrophone' },
];
const SETTING_NAMES = [
  'microphone',
  'readouts',
  'briefReadouts',
  'quickReplies',
  'voiceCommands',
  'summaries',
  'chime',
  'voiceInterruption',
  'backgroundRunning',
] as const;

export function scheduleRecovery({ clock, random }: Scenario, recover: () => void): void {
  clock.setTimeout(recover, pickOne(random, OUTAGE_DURATIONS_MS));
}

export function combineDisturbances(...disturbances: Disturbance[]): Disturbance {
  return (scenario, session) => disturbances.forEach((disturb) => disturb(scenario, session));
}

export const typePrompt: Disturbance = ({ companion }, session) =>
  session.submitPrompt(`typed${companion.createSerialNumber()}`, 'Continue.', false);

/** A replay has a `message.gap` in place of the stream that contains this prompt. */
export const pasteLog: Disturbance = ({ companion }, session) => {
  if (session.isRunning()) return;
  const text = '.'.repeat(MAX_STREAM_REPLAY_LENGTH);
  session.submitPrompt(`typed${companion.createSerialNumber()}`, text, false);
};

/** An agent writes nothing while its question is open. It can during an approval, as subagents do. */
export function createAgentDisturbance(act: Disturbance): Disturbance {
  return (scenario, session) => {
    if (!session.isRunning()) typePrompt(scenario, session);
    if (session.records.questions.length === 0) act(scenario, session);
  };
}

export const writeReply: Disturbance = ({ companion, random }, session) => {
  const length = pickOne(random, [1, 1, 1, 2, 2, 6]);
  const text = Array.from({ length }, () =>
    createReplySentence(companion.createSerialNumber()),
  ).join('');
  const cutIndex = 1 + random.getInteger(text.length - 1);
  session.streamReply(text.slice(0, cutIndex), false);
  session.streamReply(text.slice(cutIndex), random.getBoolean(0.5));
};

function explainRequest(scenario: Scenario, session: SimulatedSession, requestId: string): void {
  if (scenario.random.getBoolean(0.5)) writeReply(scenario, session);
  const { messages, turn } = session.records;
  const reply = messages.slice(turn?.firstPosition).findLast(({ role }) => role === 'agent');
  scenario.explanations.set(requestId, listReplySentenceIds(reply?.text ?? ''));
}

export const requestApproval: Disturbance = (scenario, session) => {
  if (session.records.approvals.length >= 3) return;
  const approval = createEditApproval(session.id, scenario.companion.createSerialNumber());
  explainRequest(scenario, session, approval.id);
  session.requestApproval(approval);
};

export const askQuestion: Disturbance = (scenario, session) => {
  const form = pickOne(scenario.random, ['options', 'twoFields', 'freeText'] as const);
  const question = createQuestion(session.id, scenario.companion.createSerialNumber(), form);
  explainRequest(scenario, session, question.id);
  session.askQuestion(question);
};

export const endTurn: Disturbance = ({ random }, session) =>
  session.endTurn(
    pickOne(random, ['finished', 'finished', 'cancelled', 'failed', 'interrupted'] as const),
    { fileCount: random.getInteger(2), deletedPaths: [], deletedFileCount: 0 },
  );

export const resolveOnOtherDevice: Disturbance = ({ random }, session) => {
  const { approvals, questions } = session.records;
  const request = random.pickItem([...approvals, ...questions]);
  if (!request) return;
  if ('fields' in request) session.resolveQuestion(request);
  else
    session.resolveApproval(request, pickOne(random, ['approved', 'rejected', 'expired'] as const));
};

export const widenGrantOffers: Disturbance = (_scenario, session) => {
  for (const { id } of session.records.approvals)
    session.setGrantOffers(id, createGrantOffers(true));
};

export const removeSession: Disturbance = ({ companion }, session) => {
  if (companion.sessions.size > 2) companion.removeSession(session.id);
};

export const dropConnection: Disturbance = (scenario) => {
  const { link, random } = scenario;
  link.disconnect();
  const durationMs = pickOne(random, [...OUTAGE_DURATIONS_MS, 60_000]);
  scenario.clock.setTimeout(
    () => link.connect(random.getBoolean(0.5) ? 'replay' : 'snapshot'),
    durationMs,
  );
};

export const addLinkLatency: Disturbance = (scenario) => {
  scenario.link.setLatency(pickOne(scenario.random, [400, 2000, 2000, 6000, 40_000]));
  scheduleRecovery(scenario, () => scenario.link.setLatency());
};

export function createTap(tap: Tap): Disturbance {
  return ({ phone }) => phone.tap(tap);
}

export const enterBackground: Disturbance = (scenario) => {
  scenario.phone.setForeground(false);
  scheduleRecovery(scenario, () => scenario.phone.setForeground(true));
};

export const toggleSetting: Disturbance = (scenario) => {
  const { phone, random } = scenario;
  const name = pickOne(random, SETTING_NAMES);
  const value = !phone.getSettings()[name];
  phone.updateSettings({ [name]: value });
  if (!value) scheduleRecovery(scenario, () => phone.updateSettings({ [name]: true }));
};

export const failMicrophone: Disturbance = (scenario) => {
  function setAvailability(availability: RecognizerAvailability): void {
    scenario.observe({ type: 'deviceChanged', change: JSON.stringify(availability) });
    scenario.phone.microphone.setAvailability(availability);
  }
  setAvailability(pickOne(scenario.random, MICROPHONE_FAULTS));
  scheduleRecovery(scenario, () => setAvailability({ status: 'ready' }));
};

export const failSynthesizer: Disturbance = ({ phone, random }) =>
  phone.setSynthesisFaults(
    Array.from({ length: pickOne(random, [1, 2, 2, 4]) }, () =>
      pickOne(random, ['failed', 'failed', 'stopped', 'hang'] as const),
    ),
  );
