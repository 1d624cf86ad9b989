// Words around a command or an answer that do not change it, in the notation of
// `intents/phrase-set.ts`.

import { createWordSet } from './word-set.ts';

/** Ignored at any position. */
export const HESITATIONS = createWordSet('uh uhh uhm um umm er erm ah ahh eh hm hmm hmmm mm mmm');

/** Answers that would otherwise split into hesitations. `Word.text` has them as one word. */
export const INTERJECTION = /\b(?:[Uu]h[- ]huh|[Uu]h-uh|[Mm]m-hmm)\b/;

export const FILLERS = `(ok|okay|alright|all right|right|well) [then] | oh | so | hey | actually
  | please | just | now | sorry | oops | whoops | anyway | honestly | like | you know [what] | i mean
  | thanks | thank you | great | cool | good | nice | fine | perfect | awesome | [i] got it`;

// eslint-disable-next-line no-restricted-syntax -- Forms of address; no behavior depends on which is used.
export const AGENT_NAMES = 'claude [code] | codex | gemini | opencode';

export const POLITE_ENDINGS = 'please | thanks [a lot] | thank you [very much] | cheers';

export const REQUEST_FORMS = `(can|could|would|will) (you|we) [maybe|possibly|kindly] | kindly
  | lets | let us | let me
  | (i want|i need|id like|i would like) [you] to | i wanna | (can|could|may) i | you can
  | go ahead [and]`;

/** "Then" is absent: "then stop" continues a request. */
export const COMMAND_LEAD_INS = `${FILLERS} | ${REQUEST_FORMS} | yes | yeah | yep | no | nope | nah
  | (wait|hold on|hang on) [a (second|sec|minute|moment)] | whoa | woah | ugh | and | also | quick
  | quickly | on second thought | im back | thats (it|all|fine|good|great) | go on | i get it
  | im sorry | my (bad|mistake) | from now on | [i think] (you|we) should | maybe | time to | dude
  | hold up | [my] god | gosh | jeez | crap | shit | damn [it] | hello | thats everything | ${AGENT_NAMES}`;

export const COMMAND_ENDINGS = `${POLITE_ENDINGS} | [right|for] now | for me | then | already | ok | okay
  | real quick | quickly | immediately | right away | at once | at the moment | just now | actually
  | sorry | man | dude | (will|would|can|could) you | if you (can|could|dont mind)
  | for a (second|sec|minute|moment|bit|while)`;

export const ANSWER_LEAD_INS = `${FILLERS} | ${REQUEST_FORMS} | yes | yeah | yep | sure | maybe
  | probably | definitely | i (think|guess|suppose|said|meant) | (the|my) answer is | its | that would be
  | (make|set) (it|that) [to] | (how about|give me)
  | (i|we|you) (would|will|should|can) | id | ill | im (gonna|going to) | im (going with|going for|leaning (to|toward|towards))
  | my (choice|pick|preference|vote) (is|would be) | i vote [for] | why not | have
  | (i|we) (want|like|need|prefer|choose|pick|say)
  | (go|going) (with|for) | stick (with|to) | use | do | take | pick | choose | select | prefer | say
  | try | rather`;

export const ANSWER_ENDINGS = `${POLITE_ENDINGS} | i (think|guess|suppose) | for (now|me|sure) | then
  | (is|sounds|seems|looks|would be|should be|will be) 
    (fine|good|great|[the] best [option|choice]|better|ok|okay|right|enough|plenty|the way to go|my (choice|pick))
  | works | (will|should) (do [it]|work) | makes [more|the most] sense | (with|by|to) me | instead
  | fine | obviously | of course | actually | it is | maybe | probably | definitely`;
