// In the notation of `intents/phrase-set.ts`.

export const YES_WORD = 'yes';
export const NO_WORD = 'no';

export const AFFIRMATIONS = `yes | yeah | yea | yah | ya | yep | yup | aye | uhhuh | mmhmm | mhm
  | sure [thing] | for sure | ok
  | okay | alright | all right | absolutely | definitely | certainly | of course | affirmative
  | exactly | indeed | [i] confirm | confirmed | proceed | why not | no problem | im sure
  | [thats|that is|[that] sounds] (right|correct|fine|good|great|perfect) [(to|by|with) me]
  | [that] works [for me] | (that would|thatd) be (good|great|nice|fine) | you (should|can|may)
  | thats (it|the one|what i (said|meant|want)) | go ahead [and] | go on then | might as well | go for it | lets go
  | [lets|please|just] do (it|that) [now|anyway] | please do | i (do|did|am [sure]|think so|guess so)`;

/** These decline an action without saying no. */
export const DISMISSALS = `(cancel|stop|abort) [it|that] | (forget|scratch) (it|that) | never mind
  | nevermind | wait | hold on | hang on | [ill] (keep|leave) (it|that|them|the (session|changes)) [alone|as [it] is]
  | i changed my mind`;

export const REFUSALS = `no (way|need|thanks|thank you|(thats|its) (ok|okay|fine)|im good|skip (it|that|them))
  | no | nope
  | nah | uhuh | know | negative | wrong | not [right|for] now | not (yet|really|at all|this time|that [one])
  | (absolutely|definitely|certainly|of course|better|[id|i would] rather|lets|probably) not
  | maybe later | i dont think so | i (didnt|did not) [(mean|say) (that|it|to)]
  | (id|i would) rather you didnt | [thats|its] not (necessary|needed)
  | (thats|that is) (wrong|not (it|right|what i (said|meant))) | ${DISMISSALS}`;
export const NEGATED_VERB_PREFIXES =
  '[i|please] (dont|do not) [do (it|that)|want (to|that)|bother]';

/** What precedes the action in a question of the app. */
export const QUESTION_FRAMES =
  'did you (say|mean) [to] | do you (mean|want [me] to) | would you like [me] to | (shall|should) i';
/** What may stand for the object of that action: "yes, clear the session". */
export const GENERIC_OBJECTS =
  'session | changes | change | files | everything | all | anyway | now | over | out';

/** These retract or decline before an option is named: "no, the second one". */
export const CORRECTIONS = '[oh|actually] (no [wait]|nope|nah|wait [no]|hold on|hang on)';

/** A clause that begins with one of these excludes an option: "not npm, pnpm". */
export const EXCLUSIONS = 'not | dont | do not';

export const OPTION_NOUNS = '(option|options|choice|answer) [number] | number | numbers';
export const ORDINAL_PREFIXES = 'the | that';
export const ORDINAL_SUFFIXES = 'one | ones | option | options | choice | answer';
export const LAST_OPTION = 'last | final | latter | bottom';
export const FIRST_OPTION = 'former | top';
export const MIDDLE_OPTION = 'middle';
export const ALL_OPTIONS =
  'all [of] (them|those|these|the above|[the] options) | [run] them all | all | everything';
export const BOTH_OPTIONS = 'both [of (them|those|these)|options]';
export const LEADING_OPTIONS = '[the] first';
export const TRAILING_OPTIONS = '[the] last';
export const EXCEPTION_MARKERS = 'except [for] | but [not] | apart from';
export const LIST_CONJUNCTIONS = 'and | plus | also';
export const RECOMMENDED_OPTION = `[the|your] (recommended [one|option]|recommendation)
  | (whatever|what|whichever|the one) you recommend`;
export const RECOMMENDATION_REMARK = /\(recommended\)$/i;

export const SKIP_ANSWERS = `skip [it|that|this|(this|that|the) (one|question)] | pass | next question
  | no (answer|preference|comment) | leave (it|that|this) (blank|empty|out)`;

/** The user is still thinking. */
export const DEFERRALS = `(wait|hold on|hang on|[give me|just]) (a|one) (second|sec|minute|moment)
  | wait | hold on | hang on | (let me|lets) (think|see) [about (it|that)] | good question`;

export const APPROXIMATIONS = 'about | around | roughly | exactly | only | up to | at most';
/** Units that suit any count. */
export const GENERIC_UNITS = 'times | of (them|those) | [in] total | max | at most | or so';
