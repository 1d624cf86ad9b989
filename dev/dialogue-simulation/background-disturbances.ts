import type { AudioRoute } from '@voice-coding/voice';
import { createReplySentence } from './content.ts';
import { createAgentDisturbance, scheduleRecovery, type Disturbance } from './disturbances.ts';
import { pickOne } from './scenario.ts';

/** Long enough for a request to be read, and shorter than the silence at the end of a run. */
const LOCK_DURATION_MS = 20_000;

export const lockPhone: Disturbance = ({ phone, clock }) => {
  phone.setForeground(false);
  clock.setTimeout(() => phone.setForeground(true), LOCK_DURATION_MS);
};

/** Leaves no request, and a reply that outlasts the echo gate's warm-up. */
export const finishWithLongReply = createAgentDisturbance(({ companion }, session) => {
  const sentences = Array.from({ length: 12 }, () =>
    createReplySentence(companion.createSerialNumber()),
  );
  session.streamReply(sentences.join(''), true);
  session.endTurn('finished');
});

export const pressMediaButton: Disturbance = ({ phone, random }) =>
  phone.pressButton(pickOne(random, ['toggle', 'toggle', 'play', 'skip'] as const));

export const disconnectHeadset: Disturbance = (scenario) => {
  function setAudioRoute(route: AudioRoute): void {
    scenario.observe({ type: 'deviceChanged', change: route });
    scenario.phone.media.setAudioRoute(route);
  }
  setAudioRoute('loudspeaker');
  scheduleRecovery(scenario, () => setAudioRoute('headset'));
};

/** Another app takes the audio. */
export const interruptMediaSession: Disturbance = (scenario) => {
  function setInterrupted(isInterrupted: boolean): void {
    scenario.observe({ type: 'deviceChanged', change: `isInterrupted ${isInterrupted}` });
    scenario.phone.media.setInterrupted(isInterrupted);
  }
  setInterrupted(true);
  scheduleRecovery(scenario, () => setInterrupted(false));
};

/** The systems differ in whether the app is in the foreground when it learns of the tap. */
export const openNotification: Disturbance = ({ phone, random }) => {
  const notification = random.pickItem(phone.getDeviceState().notifications);
  if (!notification) return;
  if (random.getBoolean(0.5)) phone.setForeground(true);
  phone.openNotification(notification);
  phone.setForeground(true);
};
