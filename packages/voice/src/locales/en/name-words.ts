import { createWordSet } from './word-set.ts';

/** Words that identify no name or option. */
export const FUNCTION_WORDS = createWordSet(
  'a an the my to of for in on and it them that this those these one what why how which',
);

/** A part of a name that omits one of these means the opposite: "delete" for "Don't delete". */
export const NEGATIONS = createWordSet('no not dont never without skip');

/** A part of a label that omits one of these may mean the opposite: "the cache" for "Drop the cache". */
export const REVERSING_WORDS = createWordSet(
  `drop delete remove replace discard disable ignore overwrite reset revert stop cancel abort avoid
  uninstall instead from except`,
);

/** Words that suggest a request where a name is expected: "a session called admin in the fixture". */
export const CLAUSE_WORDS = createWordSet(
  'in when whenever if and then each every instead so that which with after before',
);

// In the notation of `intents/phrase-set.ts`.
export const NAME_DETERMINERS = 'the | my | our';
export const NAME_CATEGORIES = '(session|project|conversation) [called|named]';
/** Stands for the category after a determiner: "the billing one". */
export const NAME_PRONOUNS = 'one';
