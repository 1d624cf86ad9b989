import type { Message } from '@voice-coding/protocol';
import { ACTIVITY_PHRASES } from '../locales/en/readout/turns.ts';
import { abbreviatePaths, describeUnreadableText } from './abbreviations.ts';
import { getFileName } from './file-names.ts';

const MAX_TITLE_WORD_COUNT = 8;

/** Says what an agent is doing, such as "reading parser.ts", from its turn's latest tool call. */
export function describeActivity(toolMessage: Message | undefined): string {
  if (toolMessage?.detail.kind !== 'toolCall') return ACTIVITY_PHRASES.thinking;
  const { toolKind, filePath } = toolMessage.detail;
  const verb = ACTIVITY_PHRASES.fileVerbs.get(toolKind);
  if (verb) return `${verb} ${filePath ? getFileName(filePath) : ACTIVITY_PHRASES.unnamedFile}`;
  if (toolKind === 'search') return ACTIVITY_PHRASES.searching;
  const words = describeUnreadableText(toolMessage.text).replaceAll('`', '').split(/\s+/);
  const title = abbreviatePaths(words.slice(0, MAX_TITLE_WORD_COUNT).join(' '));
  return toolKind === 'execute' ? ACTIVITY_PHRASES.running(title) : title;
}
