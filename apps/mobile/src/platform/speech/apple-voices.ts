/** Parts of Apple's voice identifiers, by increasing quality. Its novelty voices have none. */
const QUALITY_MARKERS = ['compact', 'enhanced', 'premium'];
/** Both expo-speech and WebKit map a rate of 2 to Apple's maximum, which is about this fast. */
const MAX_SPEED_FACTOR = 4;

/** From 1 to 3; 0 for a novelty voice and for the voices of other vendors. */
export function getAppleVoiceQuality(voiceId: string): number {
  return QUALITY_MARKERS.findIndex((marker) => voiceId.includes(marker)) + 1;
}

/** The rate at which an Apple voice speaks about `speedFactor` times as fast as normal. */
export function getAppleVoiceRate(speedFactor: number): number {
  return speedFactor <= 1 ? speedFactor : 1 + (speedFactor - 1) / (MAX_SPEED_FACTOR - 1);
}
