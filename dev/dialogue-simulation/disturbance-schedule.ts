import type { Dispose } from '@voice-coding/protocol';
import {
  disconnectHeadset,
  interruptMediaSession,
  lockPhone,
  openNotification,
  pressMediaButton,
} from './background-disturbances.ts';
import {
  createAgentDisturbance,
  askQuestion,
  combineDisturbances,
  createTap,
  dropConnection,
  endTurn,
  enterBackground,
  failMicrophone,
  failSynthesizer,
  pasteLog,
  removeSession,
  requestApproval,
  resolveOnOtherDevice,
  addLinkLatency,
  toggleSetting,
  typePrompt,
  widenGrantOffers,
  writeReply,
  type Disturbance,
} from './disturbances.ts';
import type { Observation } from './observations.ts';
import { createPicker, pickOne, type Scenario, type WeightedItems } from './scenario.ts';
import { showAnySession } from './simulated-user.ts';
import { describeObservation } from './trace.ts';

/** A race can cause the trace line that schedules it again. */
const MAX_RACE_COUNT = 60;

const HOST_DISTURBANCES: WeightedItems<Disturbance> = [
  [3, createAgentDisturbance(writeReply)],
  [6, createAgentDisturbance(requestApproval)],
  [3, createAgentDisturbance(askQuestion)],
  [1, createAgentDisturbance((_scenario, session) => session.addToolCall())],
  [2, endTurn],
  [2, typePrompt],
  [3, resolveOnOtherDevice],
  [1, widenGrantOffers],
  [1, removeSession],
  [1, dropConnection],
  [2, addLinkLatency],
];

const PHONE_DISTURBANCES: WeightedItems<Disturbance> = [
  [1, createTap('keepReadingPressed')],
  [4, showAnySession],
  [1, ({ phone }) => phone.showSession(null)],
  [3, createTap('stopSpeakingPressed')],
  [1, createTap('stopAgentPressed')],
  [2, createTap('requestDismissed')],
  [1, createTap('requestReopened')],
  [2, enterBackground],
  [3, lockPhone],
  [3, pressMediaButton],
  [1, disconnectHeadset],
  [1, interruptMediaSession],
  [1, openNotification],
  [2, toggleSetting],
  [2, failMicrophone],
  [3, failSynthesizer],
];

function applyToOtherSession(disturb: Disturbance): Disturbance {
  return (scenario, session) => {
    const otherSessions = [...scenario.companion.sessions.values()].filter(
      (item) => item !== session,
    );
    disturb(scenario, pickOne(scenario.random, otherSessions));
  };
}

const dismissRequest = createTap('requestDismissed');
const replaceRequest = combineDisturbances(
  resolveOnOtherDevice,
  createAgentDisturbance(requestApproval),
);
const stopSpeaking = createTap('stopSpeakingPressed');

/** The races that random timing rarely hits: a line of the trace, and what may directly follow it. */
const RACES: readonly (readonly [pattern: RegExp, disturbances: Disturbance[]])[] = [
  [
    /says (<chime>|Remark|\w+ is waiting)|begins "(undo|clear)/,
    [failSynthesizer, createAgentDisturbance(requestApproval)],
  ],
  [/says .*request\d|says (Question|\w+ asks):/, [stopSpeaking, failSynthesizer, pressMediaButton]],
  [
    /says (Approve or|Option 3)/,
    [
      dismissRequest,
      widenGrantOffers,
      applyToOtherSession(createAgentDisturbance(requestApproval)),
    ],
  ],
  [/says Yes or no/, [dismissRequest, showAnySession, applyToOtherSession(removeSession)]],
  [/Did you (say|mean)/, [replaceRequest]],
  [/Did you say/, [dismissRequest, widenGrantOffers]],
  [/says Allow project edits/, [widenGrantOffers]],
  [
    /begins "(Approve|Option)/i,
    [replaceRequest, createAgentDisturbance(askQuestion), showAnySession],
  ],
  [/begins "(Approve|undo|Fix)/i, [addLinkLatency]],
  [
    /sends (approval.decide|user.message)/,
    [resolveOnOtherDevice, combineDisturbances(dismissRequest, dropConnection)],
  ],
  [/sends checkpoint.plan|ends ".* (and|to)"/, [showAnySession, createTap('stopAgentPressed')]],
  [/says The \w+ is still waiting/, [resolveOnOtherDevice]],
  [/says (Lost the|Connected to)/, [enterBackground]],
  [
    /phone +background/,
    [
      createAgentDisturbance(requestApproval),
      applyToOtherSession(createAgentDisturbance(askQuestion)),
      endTurn,
    ],
  ],
  [
    /phone +notification/,
    [openNotification, resolveOnOtherDevice, disconnectHeadset, pressMediaButton],
  ],
  [/over a readout/, [createAgentDisturbance(requestApproval), enterBackground, pressMediaButton]],
  [/says Still working/, [endTurn]],
  [/socket closed/, [combineDisturbances(endTurn, pasteLog, createAgentDisturbance(writeReply))]],
];

/** Disturbs the conversation, at random times and in `RACES`, until disposed. */
export function startDisturbances(scenario: Scenario): Dispose {
  const { random, clock, companion, phone } = scenario;
  const pickHostDisturbance = createPicker(random, HOST_DISTURBANCES);
  const pickPhoneDisturbance = createPicker(random, PHONE_DISTURBANCES);
  const maxIntervalMs = pickOne(random, [3000, 6000, 12_000]);
  const phoneShare = pickOne(random, [0, 0.2, 0.4]);
  let cancelTimer = clock.setTimeout(applyDisturbance, 0);

  function applyDisturbance(): void {
    cancelTimer = clock.setTimeout(applyDisturbance, random.getInteger(maxIntervalMs));
    const shownSession = companion.sessions.get(phone.getShownSessionId() ?? '');
    const session =
      shownSession && random.getBoolean(0.6)
        ? shownSession
        : pickOne(random, [...companion.sessions.values()]);
    const disturbsPhone = !scenario.isPhoneUndisturbed && random.getBoolean(phoneShare);
    (disturbsPhone ? pickPhoneDisturbance() : pickHostDisturbance())(scenario, session);
  }

  const raceProbability = pickOne(random, [0, 0.15, 0.4, 0.7]);
  const races = RACES.filter(() => random.getBoolean(0.5));
  const disposers = [() => cancelTimer(), scenario.onObservation(scheduleRace)];
  let raceCount = 0;

  function applyRace(disturbances: Disturbance[]): void {
    const session = companion.sessions.get(phone.getShownSessionId() ?? '');
    if (session && !scenario.isPhoneUndisturbed) pickOne(random, disturbances)(scenario, session);
  }

  function scheduleRace(observation: Observation): void {
    if (raceCount >= MAX_RACE_COUNT) return;
    const line = describeObservation(observation) ?? '';
    for (const [pattern, disturbances] of races) {
      if (!pattern.test(line) || !random.getBoolean(raceProbability)) continue;
      raceCount++;
      disposers.push(
        clock.setTimeout(() => applyRace(disturbances), pickOne(random, [10, 30, 1300])),
      );
    }
  }

  return () => disposers.forEach((dispose) => dispose());
}
