import {
  createPlayback,
  type PlaybackResult,
  type SpeechSynthesizer,
  type SynthesisVoice,
} from '@voice-coding/voice';
import { getAudibleText } from './audible-text.ts';

export interface RankedVoice extends SynthesisVoice {
  /** Among the voices of one region, the highest is the default. */
  rank: number;
}

export interface SynthesisEngine<Voice extends RankedVoice> {
  loadOfflineVoices: () => Promise<Voice[]>;
  speak: (
    text: string,
    voice: Voice,
    rate: number,
    settle: (result: PlaybackResult) => void,
  ) => void;
  stop: () => void;
}

/** Always names an offline voice, because an engine's own default can be a network voice. */
export function createOfflineSynthesizer<Voice extends RankedVoice>(
  engine: SynthesisEngine<Voice>,
): SpeechSynthesizer {
  const voicesByLanguage = new Map<string, Voice[]>();

  async function listVoices(language: string): Promise<Voice[]> {
    const matchesRegion = (voice: Voice): number => Number(voice.language === language);
    const voices = (await engine.loadOfflineVoices().catch(() => []))
      .filter((voice) => getPrimaryLanguage(voice.language) === getPrimaryLanguage(language))
      .sort(
        (first, second) => matchesRegion(second) - matchesRegion(first) || second.rank - first.rank,
      );
    voicesByLanguage.set(language, voices);
    return voices;
  }

  return {
    listVoices,
    speak: (text, { language, voiceId, rate }) =>
      createPlayback((settle) => {
        let isStopped = false;

        function speakWithVoice(voices: Voice[]): void {
          const voice = voices.find(({ id }) => id === voiceId) ?? voices[0];
          if (!voice) settle('noOfflineVoice');
          else if (!isStopped) engine.speak(getAudibleText(text), voice, rate, settle);
        }

        const cachedVoices = voicesByLanguage.get(language);
        if (cachedVoices?.length) speakWithVoice(cachedVoices);
        else void listVoices(language).then(speakWithVoice);

        return () => {
          isStopped = true;
          engine.stop();
        };
      }),
  };
}

function getPrimaryLanguage(languageTag: string): string | undefined {
  return languageTag.split(/[-_]/)[0];
}
