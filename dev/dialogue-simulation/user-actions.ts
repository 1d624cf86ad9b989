import type { UserSpeech } from './observations.ts';
import { pickOne, type Scenario } from './scenario.ts';

const POLL_INTERVAL_MS = 500;
const MAX_WAIT_MS = 60_000;

export async function waitForMicrophone({ clock, phone }: Scenario): Promise<void> {
  const endTime = clock.now() + MAX_WAIT_MS;
  await clock.advance(0);
  while (!phone.microphone.isListening() && clock.now() < endTime)
    await clock.advance(POLL_INTERVAL_MS);
}

/** Returns false if something was played in each of `maxAttemptCount` periods of `durationMs`. */
export async function waitForSilence(
  scenario: Scenario,
  durationMs: number,
  maxAttemptCount: number,
): Promise<boolean> {
  const { clock, presentedTexts, phone } = scenario;
  for (let attempt = 0; attempt < maxAttemptCount; attempt++) {
    const presentedCount = presentedTexts.length;
    const wasListening = phone.microphone.isListening();
    await clock.advance(durationMs);
    if (presentedTexts.length === presentedCount && wasListening && phone.microphone.isListening())
      return true;
  }
  return false;
}

export async function say(
  scenario: Scenario,
  speech: UserSpeech | null,
  hasEngineFaults = false,
): Promise<void> {
  await waitForMicrophone(scenario);
  await sayAtOnce(scenario, speech, hasEngineFaults);
}

export async function sayAtOnce(
  { random, clock, phone }: Scenario,
  speech: UserSpeech | null,
  hasEngineFaults: boolean,
): Promise<void> {
  const recognitionMs = hasEngineFaults ? pickOne(random, [0, 0, 100, 1000]) : 0;
  await phone.microphone.say(speech, {
    durationMs: pickOne(random, [400, 400, 2400]),
    recognitionMs,
    failsRecognition: hasEngineFaults && random.getBoolean(0.03),
  });
  await clock.advance(recognitionMs);
}
