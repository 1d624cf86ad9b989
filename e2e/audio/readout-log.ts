import type { Page } from '@playwright/test';

export interface SpeakCall {
  text: string;
  /** `Date.now()` in the page. */
  calledAt: number;
}

declare const reportSpeakCall: (call: SpeakCall) => void;

/** Returns a live list of the calls of `speechSynthesis.speak`, which still reach the engine. */
export async function recordSpeakCalls(page: Page): Promise<SpeakCall[]> {
  const calls: SpeakCall[] = [];
  await page.exposeFunction('reportSpeakCall', (call: SpeakCall) => calls.push(call));
  await page.addInitScript(() => {
    const speak = speechSynthesis.speak.bind(speechSynthesis);
    speechSynthesis.speak = (utterance) => {
      const calledAt = Date.now();
      speak(utterance);
      reportSpeakCall({ text: utterance.text, calledAt });
    };
  });
  return calls;
}
