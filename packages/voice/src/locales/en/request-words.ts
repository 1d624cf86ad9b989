// Words are written as `getSpokenWords` returns them: in lower case and without apostrophes.

import { createWordSet } from './word-set.ts';

const AUXILIARY_LIST = `am is are was were do does did have has had can could will would shall should
  may might must isnt arent wasnt dont doesnt didnt havent hasnt cant couldnt wont wouldnt shouldnt`;
const QUESTION_WORD_LIST = 'what which who whose where when why how';
const SUBORDINATOR_LIST = 'if unless whether when while until because since although once so';
const COORDINATOR_LIST = 'and or but then also plus';
const SUBJECT_LIST = 'i you we he she they';

export const AUXILIARIES = createWordSet(AUXILIARY_LIST);
export const QUESTION_WORDS = createWordSet(QUESTION_WORD_LIST, 'whats whos wheres hows');
export const SUBORDINATORS = createWordSet(SUBORDINATOR_LIST);
export const COORDINATORS = createWordSet(COORDINATOR_LIST);
export const SUBJECT_PRONOUNS = createWordSet(SUBJECT_LIST);

export const IMPERATIVE_VERBS = createWordSet(
  `add analyze apply build bump call change check clean clear close commit compare compile configure
  continue convert copy count create debug delete deploy describe disable document drop edit enable
  explain export extract fetch find finish fix format generate get give handle help implement import
  improve increase inline insert install investigate keep lint list log look make measure merge
  migrate move open optimize print profile publish pull push put read rebase rebuild reduce refactor
  remove rename replace rerun reset resolve restart restore retry return revert review rewrite roll
  run save search send set show simplify skip sort split squash stage start stash stop summarize
  switch take tell test try turn undo update upgrade use validate verify wrap write`,
);

/** Words that announce more words. A few can end a sentence, which then only waits longer. */
export const NON_FINAL_WORDS = createWordSet(
  AUXILIARY_LIST,
  QUESTION_WORD_LIST,
  SUBORDINATOR_LIST,
  COORDINATOR_LIST,
  SUBJECT_LIST,
  // Determiners and indirect objects
  'a an the this that these those my your our its their some any all each every both another no me us',
  // Prepositions
  `about above across after against around as at before below between by during except for from in
  inside instead into like of on onto over per than through to under using via with within without`,
  // Modifiers
  `be been being not just only very more most less new old last next first second previous current
  latest same other whole entire own following called named sure`,
  // Parts of a spelled name
  'dot slash dash underscore',
  // Hesitations
  'uh uhm um er erm ah hmm well actually maybe wait sorry',
);

// The strings below are in the notation of `intents/phrase-set.ts`.

export const REQUEST_LEAD_INS = `ok | okay | yes | no | so | now | and | then | also | just | please
  | lets | go ahead | (can|could|would|will) (you|we)`;
export const INFINITIVE_MARKER = 'to';

/** After one of these a function word is a noun: "remove the if", "for a while". */
export const ARTICLES = createWordSet('a an the');

/** Endings that no sentence has, whatever punctuation the recognizer appends. */
export const UNFINISHED_ENDINGS = `a | an | the | my | your | our | their | every | and | or | but
  | because | if | unless | whether | although | until | than | via | versus | lets | im
  | (and|but|or) (then|also|maybe|just|please|now|finally|after that) | so that | such as
  | as well as | (is|you|in order|how) to | (and|but|please) make sure | make sure that [it] | which is
  | if (i|we) | how (do|can|should|would) (i|we) | (can|could|should|to|you|we) just | because otherwise
  | (something|kind of|sort of) like | what i (want|need|mean|meant) (is|was)
  | the (bug|case|issue|part) where`;

/** Endings that lack their object, unless it came earlier: "what is this for". */
export const STRANDABLE_ENDINGS = `to | for | with | from | at | by | about | of | into | onto | as
  | between | using | under | against | in | on | called | named
  | (the|my) (problem|thing|issue|question|idea|point|reason|goal|plan) is [that]`;
export const FRONTED_OBJECTS = createWordSet('what whats which who whos where wheres whatever');
/** A subject after one of these begins a main clause, not a relative clause. */
export const CLAUSE_INTRODUCERS = createWordSet(
  AUXILIARY_LIST,
  COORDINATOR_LIST,
  'so because now maybe think guess mean',
);

/** Particles, and the verbs that they complete from a distance: "turn strict mode on". */
export const PARTICLES = createWordSet('in on');
export const PHRASAL_VERBS = createWordSet(
  `turn turned switch go going move moving carry hold hang come keep leave left stay read log logged
  logging sign signed check checked plug fill opt zoom fade built put bring pull merge pass dig dive
  jump kick kicks is are its was`,
);

/** Idioms that end a sentence although their last word seldom does. */
export const FINISHED_ENDINGS = `(dont|doesnt|didnt|not|no) [have|need|want|mean|supposed|going] [you] to
  | (so|now|later|early|spot|back) on | back in | care of | (accounted|called|asked) for
  | to (begin|start|work|deal|go) with | dealt with | to worry about
  | (something|anything|nothing|more) to look (at|into)
  | (is|are|was|be|being|been|its|gets|get|never|not|isnt|badly|well) (called|named)
  | (option|plan|choice|variant|call it|name it) a`;

/** Whole clauses that only begin a request. */
export const CLAUSE_OPENERS = `[then|also|maybe|i think] (i|we) [should|could|want|need|have|also|just]
  | i (think|wonder|was thinking|was wondering|mean) [that] | (id|i would) like | [then] you
  | [(can|could|would|will) (you|we)|(i|we) (want|need) [you] to|lets] [please|also|just|then]
    (add|rename|remove|create|make|put|use|change|implement|give me|tell me)
  | (can|could|would|will) (you|we) [please|also|just|maybe] | when | then | also | make sure
  | there (is|are) | theres | basically | for example | after that | im thinking
  | (one more|another) thing`;
