/** "Uh-huh" and "mm-hmm" are answers, so a hyphen joins no hesitations. */
const HESITATIONS_ONLY =
  /^[\s.,!?…-]*((u+h+m*|u+m+|e+r+m*|[aeo]+h+|h+m+|m{2,}|huh)\b[\s.,!?…]*)*$/i;

/** Whether `transcript` has a word other than a hesitation such as "um". */
export function hasContentWords(transcript: string): boolean {
  return !HESITATIONS_ONLY.test(transcript);
}
