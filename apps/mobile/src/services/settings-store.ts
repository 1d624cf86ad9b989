import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from '@voice-coding/voice';
import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { PersistedStore } from './persist-store.ts';

/** Every field has a default, so adding one needs no new version. */
const settingsSchema = z.object({
  /** Hides finished sessions in the sidebar. */
  activeOnly: z.boolean().default(false),
  vadSensitivity: z.enum(['low', 'medium', 'high']).default('medium'),
  summaries: z.boolean().default(true),
  chime: z.boolean().default(true),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).default(1),
  voiceCommands: z.boolean().default(true),
  quickReplies: z.boolean().default(false),
  briefReadouts: z.boolean().default(true),
  voiceInterruption: z.boolean().default(false),
  mediaButtons: z.boolean().default(true),
  /** Takes effect once the system has granted the permission. */
  notifications: z.boolean().default(true),
  backgroundRunning: z.boolean().default(false),
  wasBackgroundRunningOffered: z.boolean().default(false),
  speaksOnLoudspeaker: z.boolean().default(false),
  /** Null means on, except in the desktop window. */
  microphone: z.boolean().nullable().default(null),
  readouts: z.boolean().nullable().default(null),
  /** BCP 47 tag. */
  language: z.string().default('en-US'),
  /** Null selects the language's default offline voice. */
  voiceId: z.string().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const settingsStore = createStore<Settings>(() => settingsSchema.parse({}));

export const persistedSettings: PersistedStore<Settings> = {
  store: settingsStore,
  storageKey: 'settings',
  version: 1,
  schema: settingsSchema,
};

export function updateSettings(changes: Partial<Settings>): void {
  settingsStore.setState(changes);
}
