import type { Observer, SystemProbe } from '../observations.ts';
import { monitorAudibility, monitorFailures } from './audibility.ts';
import { monitorAudioUse, monitorInterruptions, monitorNotifications } from './background.ts';
import { monitorDecisions } from './decisions.ts';
import { monitorIntent } from './intent.ts';
import { createListener } from './listener.ts';
import { monitorOrder } from './order.ts';
import { monitorFinalReply, monitorReplyRetention, monitorSpeechRetention } from './retention.ts';
import { monitorStops } from './stops.ts';
import { monitorTruth } from './truth.ts';

const MONITORS = [
  monitorDecisions,
  monitorOrder,
  monitorReplyRetention,
  monitorFinalReply,
  monitorSpeechRetention,
  monitorTruth,
  monitorAudibility,
  monitorFailures,
  monitorIntent,
  monitorStops,
  monitorAudioUse,
  monitorInterruptions,
  monitorNotifications,
];

/**
 * Throws at the first observation that violates a guarantee of docs/voice.md. It shares no code
 * with the dialogue.
 */
export function createOracle(system: SystemProbe): Observer {
  const listener = createListener(system);
  const observers = [listener.observe, ...MONITORS.map((monitor) => monitor(system, listener))];
  return (observation) => observers.forEach((observe) => observe(observation));
}
