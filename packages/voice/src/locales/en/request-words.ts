// Words are written as `getSpokenWords` returns them: in lower case and without apostrophes.

function createWordSet(...lists: string[]): ReadonlySet<string> {
  return new Set(lists.flatMap((list) => list.split(/\s+/)));
}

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
