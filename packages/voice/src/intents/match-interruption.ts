import { DEFERRALS } from '../locales/en/answer-phrases.ts';
import { OBJECTIONS } from '../locales/en/command-wordings.ts';
import { COMMAND_ENDINGS, COMMAND_LEAD_INS } from '../locales/en/filler-phrases.ts';
import { matchCommand } from './match-command.ts';
import { createPhraseSet, listReadings } from './phrase-set.ts';
import { splitWords, type Word } from './transcript-words.ts';

const MAX_STOP_CLAUSE_WORD_COUNT = 6;

const leadIns = createPhraseSet(COMMAND_LEAD_INS);
const endings = createPhraseSet(COMMAND_ENDINGS);
const deferrals = createPhraseSet(DEFERRALS);
const objections = createPhraseSet(OBJECTIONS);

function listUtteranceReadings(transcript: string): readonly (readonly Word[])[] {
  return listReadings(splitWords(transcript), leadIns, endings);
}

/** Whether all of `transcript` asks for time: "hang on", "let me think". */
export function isDeferral(transcript: string): boolean {
  return listUtteranceReadings(transcript).some(deferrals.has);
}

/** Whether all of `transcript` may object to the agent's work: "wait", "no, don't do that". */
export function isObjection(transcript: string): boolean {
  return listUtteranceReadings(transcript).some(objections.has);
}

/** True for "stop, use a map instead". False without the pause: "stop the server". */
export function beginsWithStop(transcript: string): boolean {
  return splitWords(transcript)
    .slice(1, MAX_STOP_CLAUSE_WORD_COUNT + 1)
    .some(({ start, followsPause }) => {
      const id = followsPause && matchCommand(transcript.slice(0, start))?.id;
      return id === 'stop' || id === 'stopAgent';
    });
}
