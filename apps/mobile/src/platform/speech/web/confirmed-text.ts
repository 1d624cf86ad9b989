/** The transcript of a segment's audio from its start to `audioEndedAt`. */
export interface PartialTranscript {
  text: string;
  audioEndedAt: number;
}

/**
 * Returns the leading words on which the last two transcripts up to `audioEndedAt` agree, without
 * the last of them, whose punctuation depends on what follows.
 */
export function getConfirmedText(
  transcripts: readonly PartialTranscript[],
  audioEndedAt: number,
): string {
  const [earlierWords = [], laterWords = []] = transcripts
    .filter((transcript) => transcript.audioEndedAt <= audioEndedAt)
    .slice(-2)
    .map(({ text }) => text.split(' '));
  const mismatchIndex = earlierWords.findIndex((word, index) => word !== laterWords[index]);
  const commonWords = mismatchIndex === -1 ? earlierWords : earlierWords.slice(0, mismatchIndex);
  return commonWords.slice(0, -1).join(' ');
}
