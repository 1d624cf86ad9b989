import type { AgentProfile } from '../agent-profile.ts';
import { claudeProfile } from './claude.ts';
import { codexProfile } from './codex.ts';
import { geminiProfile } from './gemini.ts';
import { opencodeProfile } from './opencode.ts';

export const BUILT_IN_PROFILES: AgentProfile[] = [
  claudeProfile,
  codexProfile,
  geminiProfile,
  opencodeProfile,
];
