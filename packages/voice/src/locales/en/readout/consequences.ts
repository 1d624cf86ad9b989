// Sentences that an abridged readout retains.

const DATA_NOUNS = 'tables?|databases?|branch(?:es)?|rows|records|data|buckets?|volumes?';

/** In a final reply: work that failed or was left out, and effects that no checkpoint shows. */
export const REPORTED_CONSEQUENCE = new RegExp(
  [
    String.raw`\b(?:I|we) (?:could(?: not|n['’]t)|can(?:not|['’]t)|w(?:as|ere)(?: unable| not able|n['’]t able))\b`,
    String.raw`\b(?:did|have)(?: not|n['’]t) (?:pass|run|test(?:ed)?|verif(?:y|ied))\b`,
    String.raw`\bstill (?:fail|broken)|\b(?:[1-9]\d*|one|two|three|some) (?:[a-z-]+ ){0,2}(?:fails?|failed|failing)\b`,
    String.raw`\b(?:pushed|deployed|published)\b`,
    String.raw`\b(?:skipped|disabled|deleted|removed) (?:\S+ ){0,3}tests?\b`,
    String.raw`\b(?:dropped|deleted|wiped|truncated) (?:\S+ ){0,3}(?:${DATA_NOUNS})\b`,
  ].join('|'),
  'i',
);

/** In a plan: a step that deletes or publishes something. */
export const PLANNED_CONSEQUENCE =
  /(?:^|\b(?:then|and|also|will|['’]ll) )(?:delete|drop|wipe|truncate|purge|(?:force.)?push|deploy|publish)\b/i;
