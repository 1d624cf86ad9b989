import { MAX_LABEL_LENGTH } from '@voice-coding/protocol';

/** Returns `name`, or `name` with the lowest number from 2 that `takenNames` lacks. Ignores case. */
export function createUniqueName(name: string, takenNames: readonly string[]): string {
  const foldedNames = new Set(takenNames.map((takenName) => takenName.toLowerCase()));
  let candidate = name;
  for (let number = 2; foldedNames.has(candidate.toLowerCase()); number++) {
    const suffix = ` ${number}`;
    candidate = name.slice(0, MAX_LABEL_LENGTH - suffix.length).toWellFormed() + suffix;
  }
  return candidate;
}
