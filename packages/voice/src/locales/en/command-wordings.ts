// How people say each command, in the notation of `intents/phrase-set.ts`. A wording that is as
// likely a request to the agent ("try again", "continue", "revert that") does not belong here.

import type { CommandId } from './command-table.ts';
import { AGENT_NAMES } from './filler-phrases.ts';
import { createWordSet } from './word-set.ts';

type ArgumentCommandId =
  'switchSession' | 'createSession' | 'createWorktree' | 'openProject' | 'addTask' | 'addMemory';

const THAT = '(that|this|it)';
const WHAT_IS = '(whats|what is)';
const YOU_ARE = '(youre|you are)';
const THAT_IS = '(thats|that is|this is|its|that was)';
const THE_AGENT = `(the agent|${AGENT_NAMES})`;
const AGENT = `(you|it|${THE_AGENT})`;
const IS_AGENT = `(are you|is it|is ${THE_AGENT}|is this session)`;
const OBJECTION = `(${THAT_IS} (wrong|not (right|it|what i (meant|want|wanted|asked for)))
  | i dont (like|want) ${THAT} | i changed my mind | wrong (file|branch|project|session))`;
const READ = '(read [me|out|back] [out] | hear)';
const ALOUD = '[back|out] [to me] [aloud|out loud|loud] [again]';
const WHOLE = '(whole|full|entire|complete)';
const LAST = '(last|latest|previous|most recent)';
const REPLY = '(message|reply|response|answer|readout|output|thing|part|bit|sentence|one)';
const AGAIN = '(again|once more|once again|one more time)';
const A_BIT = '[a [little|tiny] bit|a little|a tad|a touch|a lot|slightly|much|way|even]';
const SPEAK = `(speak|talk|read [${THAT}]|go)`;
const SPEAKING = '(speaking|talking|reading)';
const QUEUE = '[the rest of] [the|my|that] [whole] queue';
const QUEUED_MESSAGES = `([all] [of] [the|my|those] (queued [up]|held|waiting|pending) (message|messages|prompts|stuff)
  | (everything|${WHAT_IS}|the messages) (queued|in the queue))`;
const DIFF = `[the|that|this|your|those] [${WHOLE}] (diff|diffs|changes|change|edit|edits)`;
const ADVANCE = `[${READ}|(go|move|skip|jump) [on|ahead] to|on to|onto|show [me]|give me|${WHAT_IS}] [the]`;
const TURN_CHANGES = `(${THAT} [all] | all [of] that | everything (from|in) (that|the ${LAST}) turn | (what|everything) ${AGENT} [just] (did|changed)
  | [all [of]] ([the|that|your|those] ${LAST} (turn|[set of] changes|change|edit|edits|step|thing|one)
    | (the|that|this|those|these|your) (turn|change|changes|edit|edits)) [${AGENT} [just] (made|did)])`;
const IN_SESSION = '[[in|of|for|on|during] (this|that|the|the last) (session|turn)]';
const EDITS = '[all [of]|any] [the|your] [future|further] [file] (edits|changes|editing)';
const HENCEFORTH =
  '[from now on|going forward|automatically|without asking [me]|(for|in) [the rest of] (this|the) session]';
const THIS_COMMAND = `(${THAT}|(this|that|the) (command|one)|(these|those) [commands]
  |commands like (this|that) [one]|(this|that) (kind|type) of command)`;
const STOP_ASKING =
  '((stop|quit) asking|(dont|do not|never|no need to|you dont (have|need) to) ask) [me] [again]';
const MY_MESSAGE = `(((my|the|that) ${LAST}|${LAST}|my|that) (message|prompt|sentence) | (that|the) last (one|bit|part|thing [i said]) | what i [just] said)`;
const TASK_LIST = '((task|tasks|todo|to do) list|tasks|todos|to dos)';
const ADD_TO_TASK_LIST = `(add|put) [this|a task] (to|on) [the|my|our] ${TASK_LIST}`;
const NEW_TASK = '((add|create|make) [a|another] [new] | new) task [for later]';
const DESK = '(the|my) (desk|desktop|computer|laptop)';
const MEMORY = '[the|your|my] [project|agents] memory [file]';
const MICROPHONE = '[the|my] (mic|mike|microphone)';
const NAVIGATE =
  '((switch|go|jump|flip|hop|head|take me|bring me|switch me) [back|over] to | back to)';
const OPEN = '(open [up]|show [me]|(bring|pull) up)';
const CREATE =
  '(start [up]|create|make|open [up]|begin|launch|spin up|set up|give me|i (want|need))';
const NEW_SESSION = `(${CREATE} [a|another] [new|fresh] | [a] (new|knew) | another) session`;
const WORKTREE = '(worktree|work tree)';
const NEW_WORKTREE = `(${CREATE} [a|another] [new|fresh] | [a] (new|knew) | another) ${WORKTREE} [session]`;
const THIS_BRANCH = `(this|the|my|the current) (session|branch|${WORKTREE})`;
const BASE = '[the|its] (base|bass) [branch]';

function getTabWordings(name: string): string {
  return `(${OPEN}|${NAVIGATE}|see|view|display|(let me|can i|i want to) look at) [the|my] (${name}) [tab|view|screen|panel] [again]
    | [the] (${name}) (tab|view)`;
}

export const COMMAND_WORDINGS: Record<Exclude<CommandId, ArgumentCommandId>, string> = {
  repeat: `repeat [${THAT}|yourself|[the|that|your] [${LAST}] (${REPLY}|question|options|choices)|what you [just] said] [${AGAIN}]
    | (say|read|play|hear|tell me|go over) [${THAT}|(the|that) [${LAST}] (${REPLY}|question|options|choices)] ${AGAIN}
    | [come] again | one more time | [i beg your] pardon [me] | excuse me | [say] what | huh
    | what was (that|(that|the) last (bit|part|thing [you said])|the question) [again]
    | (what did|whatd) ${AGENT} [just] say | run that by me again | replay [that]
    | what (are|were) (the|my) (options|choices) [again] | ${READ} the (options|question)
    | [i] (didnt|did not|couldnt) [quite] (catch|hear|get) (that [last (bit|part)]|you|what you said)
    | i missed (that|what you said) | mind (repeating that|saying that again)`,
  skip: `skip [over|past] [that|this|ahead|forward|the rest [of (${THAT}|(this|that|the) (message|reply))]
      |(this|that|the) (message|reply|readout|one|part|bit)]
    | ${ADVANCE} next (message|reply) | skip to [the] next [one]`,
  stopTalking: `(stop|quit|[thats] enough|no more) ${SPEAKING} [${THAT}|to me|aloud|out loud] | (stop|cancel|end) the readout
    | [be|keep] quiet | shut up | hush | shush | shh | silence | [thats|that is|ive heard] enough
    | i dont need to hear (the rest|any more|all [of] that)`,
  keepReading: `(keep [on|going]|continue|resume|carry on|go on|go back to|finish)
      (${SPEAKING} [${THAT}|to me|the (rest|reply|message)|[from] where you left off]|[with] the (readout|reading))
    | ${WHAT_IS} the rest | read (on|[me] more) | (${READ}|tell me) the rest [of (${THAT}|the ${REPLY})] ${ALOUD}`,
  readEverything: `${READ} (everything [${AGENT} (said|wrote)|i missed] | ${THAT} (all|in full) | all [of ${THAT}]
      | [the|that|your] ${WHOLE} ${REPLY} | all [of] [the] (messages|replies|output) | what i missed)
      ${ALOUD} [from the (start|beginning|top)]
    | (give|tell) me the ${WHOLE} (reply|response|answer|message|thing|version) | what did i miss`,
  speakFaster: `[${SPEAK}] ${A_BIT} (faster|quicker|more quickly) | speed up [the (voice|speech|reading)] ${A_BIT}
    | ${YOU_ARE} ${SPEAKING} ${A_BIT} too (slow|slowly) | (increase|raise) the (speech|speaking) (rate|speed)`,
  speakSlower: `[${SPEAK}] ${A_BIT} (slower|[more] slowly) | slow down [the (voice|speech|reading)] ${A_BIT}
    | [${YOU_ARE} [${SPEAKING}|going]|${THAT_IS}] ${A_BIT} too (fast|quickly) | (dont|do not) (speak|talk|read) so fast
    | (decrease|lower|reduce) the (speech|speaking) (rate|speed)`,
  stop: `stop [${THAT}|[right] there] [${OBJECTION}|(dont|do not) (do|run|touch|change|delete) (${THAT}|anything)]
    | cancel [it|this] | halt | hold it`,
  stopAgent: `(stop|cancel|abort|interrupt|halt|kill) ([this|that] agent | ${THE_AGENT} | [the|this|that|your] [current] (turn|work)
      | (this|[the] current) (run|task) | [the] current job)
    | (stop|cancel|abort) (everything|the (run|task)|(what|whatever) (${YOU_ARE}|its|it is|${THE_AGENT} is) doing)
    | (abort|interrupt) [${THAT}] | stop working [on ${THAT}] | stop (it|${THE_AGENT}) from (running|working)
    | (tell (it|${THE_AGENT}) to|make (it|${THE_AGENT})|agent) stop`,
  scratch: `(scratch|strike) (${THAT}|my last|${MY_MESSAGE}) | (cancel|scrap|withdraw|unsend|disregard) that
    | (never mind|nevermind) [that] | forget [about] (that|it) | forget i said (that|anything)
    | (cancel|scrap|forget|ignore|disregard|withdraw|unsend|take back|never mind) ${MY_MESSAGE}
    | (delete|remove) (my ${LAST} message|what i just said)
    | [i] take (that|it) back | (that|this) (wasnt|was not) [meant] for you | i (wasnt|was not) talking to you
    | i didnt mean (that|to (say|send) that) | (dont|do not) send ${THAT}`,
  resumeQueue: `(resume|unpause|release|unhold|continue [with]|(carry on|go on|go ahead|proceed) with|run) (${QUEUE}|${QUEUED_MESSAGES})
    | (send|start|process) ${QUEUED_MESSAGES} | start ${QUEUE} [up] again`,
  clearQueue: `(clear [out]|empty|cancel|discard|wipe|forget|drop|scrap|throw (away|out)) (${QUEUE}|${QUEUED_MESSAGES})
    | (delete|remove|get rid of) ${QUEUED_MESSAGES}`,
  listChanges: `((what|whats|what has|what was|what got) [just|exactly|all] [been] (changed|modified)
      | (what|(what|which) files) (did|have|has) (${AGENT}|we) [just] (change|changed|modify|modified|touch|touched|edit|edited)
      | (what|which) files [have|were|got|are] [been] (changed|modified|touched|edited)
      | (list|tell me|give me|what are|what were) [all] [the|your] (changes|(changed|modified) files)
      | (what|which) (changes|edits) ((did|have|has) (${AGENT}|we) (make|made)|(were|have been) made|are there)
      | ((tell|show) me|${READ}|list) (what|whats|(what|which|the) files [that]) [${AGENT}|youve|has|have|were] (changed|touched)
      | (did|has) anything (change|changed)) ${IN_SESSION} [so far]`,
  readDiff: `(${READ}|read through) ${DIFF} ${ALOUD} | ${WHAT_IS} [in] the diff | (walk|take) me through the diff
    | what does the diff (say|look like)`,
  nextChange: `${ADVANCE} next (change|hunk|edit|diff|chunk)`,
  nextFile: `${ADVANCE} next [changed] file`,
  readCommand: `(${READ}|tell me|say|repeat|spell out|give me|${WHAT_IS}|what was) [the|that|this] [${WHOLE}|exact|actual] command
      ${ALOUD} [exactly|verbatim|in full|word for word]
    | (what|which) command [(is|was) ${THAT}] | whats (it|${THE_AGENT}) (trying|going|about|asking) to run
    | (what|which) [command|exactly] ((do|does) ${AGENT} want|${IS_AGENT} (trying|going|about|asking)) to run`,
  readPlan: `(${READ}|repeat) [the|that|this|your] [${WHOLE}] plan ${ALOUD} [in full]
    | (tell me|give me|${WHAT_IS}) the ${WHOLE} plan`,
  undo: `[${OBJECTION}] undo [${TURN_CHANGES}] | (revert|roll back) (the ${LAST}|that|this) turn`,
  redo: `redo [that|(the|that|those) [${LAST}] (turn|change|changes|edit|edits)]
    | (undo|reverse) (the|that|my) undo`,
  allowEdits: `([always] allow|([turn on] auto|always) (approve|accept|allow)) ${EDITS} ${HENCEFORTH}
    | (accept|approve) all [future] edits ${HENCEFORTH}
    | ${STOP_ASKING} (about|for|before) (${EDITS}|(every|each) edit) [again|anymore]
    | (edit [files]|make edits) (freely|without asking [me]) ${HENCEFORTH}`,
  allowCommand: `always (allow|approve|accept) [${THIS_COMMAND}] ${HENCEFORTH}
    | you can always run ${THIS_COMMAND} | allow [${THIS_COMMAND}] (always|every time|from now on|for (this|the) session)
    | ${STOP_ASKING} (about|for) ${THIS_COMMAND} [again|anymore]`,
  askAgain: `ask [me] [for (permission|approval)] (again|(every|each) time [again]) [from now on]
    | (start|go back to|resume) asking [me] [for (permission|approval)|first|every time] [again] | always ask [me] [first]
    | ask [me] (first|before ${AGENT} (edit|edits|change|changes|run|runs|do|does) [anything|files]) [again|from now on]
    | ask [me] (before|about|for) (edits|editing|everything|(every|each) (edit|command|change)) [again]
    | (revoke|cancel|take back) [all] [the|that|my|your] (grant|grants)
    | (revoke|take back) [all] [your|the|that|those] (permission|permissions) | turn off auto (approve|approval|accept)
    | stop (allowing|auto (approving|accepting)) [edits|commands|everything|things]`,
  planMode: `[${NAVIGATE}|(go|switch|get) (into|in)|change to|enter|use|start|enable|activate|turn on|put (it|${THE_AGENT}) (in|into)]
    [the] (plan|planning) mode [on|first]`,
  status: `[${WHAT_IS}|give me|tell me|get|have|show [me]|check] [the|your|a] [current|quick|session|agent] status [update|report|check] ${IN_SESSION}
    | (what ${IS_AGENT}|whats (it|${THE_AGENT})) [currently] (doing|working on|up to)
    | tell me what (${YOU_ARE}|its|${THE_AGENT} is) (doing|working on) | where do (things|we) stand
    | (have you|has it|has ${THE_AGENT}|did (you|it|${THE_AGENT})) (finished|finish) [yet]
    | ${WHAT_IS} (going on|happening|the progress)
    | (hows|how is) (it|that|${THE_AGENT}) (going|doing|coming [along]) | how are (things [going]|we doing)
    | ${IS_AGENT} ((done|finished) [yet]|still (working [on it]|running|going|busy|there))
    | (are you|is ${THE_AGENT}) (stuck|there) | ${WHAT_IS} taking (you|${THE_AGENT}) so long
    | where are we [at] | where are you at | how far along ${IS_AGENT} | any (progress|update|updates|news) [yet]
    | how (full is|much is left (of|in)) (the|your) context [window] | how much context (is|do you have) (left|used)
    | give me an update | progress (update|report)`,
  listAttention: `(what|who|(what|which) (session|sessions)|[does|do|is there] (anything|anyone|anybody|any (session|sessions))) [else] [that]
      (need|needs|needing|requires) (me|[my] (attention|input|approval))
    | (${WHAT_IS}|whos|who is|(what|which) sessions are|[is|is there|are|are there] (anything|anyone|anybody|any (sessions|approvals))) [else]
      (waiting [(for|on) (me|my (input|approval|answer))]|pending|blocked on me)
    | [is there] anything (for me|i (need to|should) (look at|do|approve|deal with|handle|answer)) | [are there] any pending approvals
    | how are (the|my) other (sessions|agents) [doing] | where am i needed | am i needed [anywhere] | what do i need to (look at|approve)`,
  nextSession: `[${NAVIGATE}|open|(move|skip|jump) [on] to|on to|show [me]] [the] next session [that needs me]`,
  startHandoff: `[i want to|ill|i will] (continue|carry on|resume|pick ${THAT} up) [${THAT}|[this|the] (session|conversation)] (at|on|from) ${DESK}
    | hand [${THAT}|(this|the) (session|conversation)] (off|over) to ${DESK} | handoff to ${DESK}`,
  endHandoff: `(continue|carry on|resume) [${THAT}|[this|the] (session|conversation)] (on|from) (the|my|this) phone
    | take (${THAT}|(this|the) (session|conversation)) back from ${DESK}`,
  clearSession: `(clear [out]|reset|wipe) [the|this|my|your] [current|whole|agents] (session|conversation|context|chat) [history]`,
  mergeSession: `merge ${THIS_BRANCH} [back|in|[back] (into|to) ${BASE}]`,
  updateFromBase: `update [${THIS_BRANCH}] from ${BASE} | (merge|pull|bring) in ${BASE}`,
  pushBranch: `push (${THIS_BRANCH}|(the|my|these) commits) [to the remote]`,
  openPullRequest: `[(open|create|make) a] (pull request|pr) (for|from) ${THIS_BRANCH}`,
  readBack: `read [me] [${THAT}] back [to me] | read back ${THAT}
    | (${READ}|repeat) ([the|my] (draft|dictation)|my [last] message|what (i|ive|i have) [just] [said|dictated|got] [so far]) ${ALOUD}
    | what did (i [just] say|you [just] hear [me say]) | what (do|have) (i|you) (have|got|said) so far`,
  send: `send [${THAT}|[the|my|that|this] (message|draft|dictation)] [off|to ${THE_AGENT}|anyway|as a message]
    | submit (that|the draft) | [im] (done|finished) [dictating] send [${THAT}]`,
  retry: `retry [that|it] | (retry|resend|re send) [sending|the send] [${THAT}|the message|${MY_MESSAGE}] [again]
    | (send|try (sending|to send)) [${THAT}|the message|${MY_MESSAGE}] ${AGAIN} | try (resending|to resend) [${THAT}]`,
  startDictation: `(start|begin|enter|enable|turn on|take|go into|${NAVIGATE}) [a|the] (dictation [mode]|dictating)
    | dictation [mode] [on] | (let me|i want to) think (out loud|aloud)
    | dictate [something [long|longer]|a [long|longer] (message|prompt)]`,
  cancelDictation: `(cancel|discard|abort|scrap|forget|drop|throw away|never mind) [the|this|that|my] (dictation [mode]|dictating)
    | (discard|scrap|throw away) (the|my) draft`,
  listTasks: `(list|${READ}|show [me]|tell me|give me|what are|${WHAT_IS} [left] (on|in)) [all] [of] [the|my|our] [open|current|remaining] ${TASK_LIST} ${ALOUD}
    | (what|which) tasks (are [still] (there|open|left)|do (i|we) have [left|open]) | ${WHAT_IS} on my list
    | [are there|do (i|we) have] any [open] tasks | [my] ${TASK_LIST}`,
  showChat: getTabWordings('chat|conversation'),
  showDiff: getTabWordings('diff|diffs|changes'),
  showTerminal: getTabWordings('terminal'),
  showBrowser: getTabWordings('browser|preview'),
  showMemory: getTabWordings('memory'),
  pauseListening: `(pause|stop|quit) [the] listening [to me] | (dont|do not) listen [to me] | mute [yourself|me]
    | (mute|pause|turn off) ${MICROPHONE} | [turn] ${MICROPHONE} off | go to sleep`,
  resumeListening: `(resume|start|continue|begin|unpause) listening [to me] [again] | listen [to me] again
    | (unmute|un mute) [yourself|me|${MICROPHONE}] | turn on ${MICROPHONE} | [turn] ${MICROPHONE} [back] on | wake up`,
  help: `[voice|i need] help | what [else] can i (say|ask) [here|again|[to] you] | help [me] with [the] [voice] commands | what (do|should) i say
    | (what|which) [voice] commands (are there|are available|can i (use|say)|do you (know|have|understand))
    | (list|what are|tell me|show [me]|${READ}) [all] [the|my|your] [available] [voice] commands
    | (voice|available) commands | (tell|remind) me what i can say`,
};

/** Wordings with a second reading, which the dialogue confirms. */
export const AMBIGUOUS_WORDINGS: Partial<typeof COMMAND_WORDINGS> = {
  scratch: 'ignore that',
  resumeQueue: `(start|restart|process) ${QUEUE}`,
  clearQueue: `(flush|delete|purge) ${QUEUE}`,
  nextChange: '[the] next [one]',
  nextFile: 'skip this file',
  stopAgent: 'kill it',
  readPlan: `(${WHAT_IS}|tell me|(walk|take) me through) the plan`,
  redo: 'redo it | (put|bring) (the|those) changes back',
  allowCommand: `${STOP_ASKING} [anymore]`,
  cancelDictation: '(stop|end|exit|quit|leave|turn off) [the] (dictation [mode]|dictating)',
  pauseListening: 'pause',
};

/** During a running turn, these may mean `stopAgent`. */
export const OBJECTIONS = `(wait|hold on|hang on|hold up) [a (second|sec|minute|moment)]
  | (dont|do not) do ${THAT} | not like that`;

/** These mean `send` after a dictated sentence. "Send it" can be a request: "Build the email. Send it." */
export const FINAL_SEND_WORDINGS = 'send that';

/** These mean `repeat` only with a question mark. */
export const REPEAT_QUESTIONS = '[im] sorry';

/** Idioms that would otherwise read as a lead-in and a wording, and a misheard "git status". */
export const NON_COMMANDS = `(now|so|like|and) what | (good|fine) enough | (can|could|would|will) you help
  | (much|way|a lot) (faster|quicker|slower) | (and|now|hello) again | get status`;

/** These discard or start work, so a homophone of their phrase is confirmed. */
export const CONSEQUENTIAL_COMMAND_IDS: readonly CommandId[] = [
  'stop',
  'stopAgent',
  'scratch',
  'resumeQueue',
  'clearQueue',
  'send',
  'retry',
  'cancelDictation',
  'planMode',
];

export interface ArgumentWording {
  id: ArgumentCommandId;
  /** The phrases before and after the argument. */
  prefix: string;
  suffix?: string;
  /** The argument itself begins or ends with one of these phrases. */
  marker?: string;
  /** Punctuation must follow `prefix`: "add a task: …", but not "add a task queue". */
  requiresPause?: true;
  /** The argument must begin with an imperative: "new task fix the login". */
  requiresVerb?: true;
  isAmbiguous?: true;
}

/** TEXT that begins with one of these continues a request: "create a task, then await it". */
export const CONTINUATION_WORDS = createWordSet('and then but or not so because which saying');

/** After a pause, these may continue a list: "add a task, a project and a user". */
export const LIST_ITEM_WORDS = createWordSet('a an');

/** Without a pause, these form a compound with the phrase's last word: "add to tasks table …". */
export const COMPOUND_NOUNS = createWordSet(
  `usage leak leaks limit limits cache store pool buffer table view page screen panel component runner
  queue scheduler manager module service model schema array api endpoint`,
);

/** The first wording that matches applies. */
export const ARGUMENT_WORDINGS: readonly ArgumentWording[] = [
  {
    id: 'addTask',
    prefix: `add to (tasks list|task list|tasks|task) | (add|put) [this] (to|on) my ${TASK_LIST} | remind me [later] to`,
  },
  {
    id: 'addTask',
    prefix: `${ADD_TO_TASK_LIST} | ${NEW_TASK} | new (todo|to do) | todo`,
    requiresPause: true,
  },
  { id: 'addTask', prefix: `${ADD_TO_TASK_LIST} | new task`, requiresVerb: true },
  { id: 'addTask', prefix: 'put', suffix: `on my (${TASK_LIST}|list)` },
  { id: 'addTask', prefix: 'add', suffix: `to my ${TASK_LIST}`, requiresVerb: true },
  {
    id: 'addTask',
    prefix: 'add | put',
    suffix: `(to|on) [the|our] ${TASK_LIST}`,
    requiresVerb: true,
    isAmbiguous: true,
  },
  {
    id: 'addTask',
    prefix: `(${NEW_TASK}|add a (todo|to do)) [to|called] | and to tasks | make a note to`,
    requiresVerb: true,
    isAmbiguous: true,
  },
  {
    id: 'addTask',
    prefix: 'add (two|2) (tasks|task)',
    requiresPause: true,
    requiresVerb: true,
    isAmbiguous: true,
  },

  {
    id: 'addMemory',
    prefix: `(add [this] to [your|the] [project] memory [file] | remember for (next time|the future|later)) [that] | (save|put|note) (to|in) ${MEMORY} that`,
  },
  {
    id: 'addMemory',
    prefix: `(add|save|put|write|note) [this] (to|in|into) ${MEMORY} | remember this | (add a|new) memory`,
    requiresPause: true,
  },
  { id: 'addMemory', prefix: '(and|save [this]) to memory', isAmbiguous: true },
  { id: 'addMemory', prefix: 'add (two|2) memory', requiresPause: true, isAmbiguous: true },

  { id: 'createWorktree', prefix: `${NEW_WORKTREE} (called|named|titled|[and] (call|name) it)` },
  { id: 'createWorktree', prefix: `[start a] new ${WORKTREE}`, requiresPause: true },
  {
    id: 'createWorktree',
    prefix: `[(start|open) a] new ${WORKTREE} (for|call|cold)`,
    isAmbiguous: true,
  },

  { id: 'createSession', prefix: `${NEW_SESSION} (called|named|titled|[and] (call|name) it)` },
  { id: 'createSession', prefix: '[start a] new session', requiresPause: true },
  {
    id: 'createSession',
    prefix: '[(start|open) a] new session (for|call|cold)',
    isAmbiguous: true,
  },

  {
    id: 'openProject',
    prefix: `(${OPEN}|${NAVIGATE}|load) [the|my] project [called|named] | (switch|change) (project|projects) to`,
  },
  { id: 'openProject', prefix: `(${OPEN}|${NAVIGATE}) [the|my]`, suffix: 'project' },
  { id: 'openProject', prefix: 'opened project', isAmbiguous: true },

  {
    id: 'switchSession',
    prefix: `${NAVIGATE} | (switch|change) [the] (session|sessions) to | switch session`,
  },
  { id: 'switchSession', prefix: `${OPEN} | (change|move) [over] to`, marker: '[the] session' },
  {
    id: 'switchSession',
    prefix: 'switched to | switch (two|2) | open [up] | (change|move) [over] to',
    isAmbiguous: true,
  },
];

/** At the end of an utterance, these discard it. */
export const RETRACTIONS = `(scratch|scratched|strike) that
  | (no|actually|wait|oh) (never mind|nevermind|forget (it|that)|cancel that)`;
/** These do so only as a clause of their own. */
export const CLAUSE_RETRACTIONS = 'never mind | nevermind | forget (it|that)';
/** Directly after one of these, the retraction is a quotation: "a button that says scratch that". */
export const QUOTATION_MARKERS = createWordSet('says saying labeled labelled phrase');
/** With one of these words the retraction is part of the request: "if it is hard, never mind". */
export const CONDITION_MARKERS = 'if | unless | otherwise';
