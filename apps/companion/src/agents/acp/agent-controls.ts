import type { SessionControls } from '@voice-coding/protocol';
import * as z from 'zod';

/** The controls that one ACP message reports. */
export type ControlsPatch = Partial<Omit<SessionControls, 'sessionId' | 'asksBeforeActing'>>;

const choiceFields = { name: z.string(), description: z.string().nullable().default(null) };

const selectValueSchema = z
  .object({ value: z.string(), ...choiceFields })
  .transform(({ value, ...fields }) => ({ id: value, ...fields }));
const selectGroupSchema = z
  .object({ options: z.array(selectValueSchema) })
  .transform((group) => group.options);
const selectSchema = z.object({
  id: z.string(),
  category: z.string().nullish(),
  currentValue: z.string(),
  options: z.array(selectValueSchema.or(selectGroupSchema)),
});

/** An agent lists modes and models as `configOptions`, or in the older fields with their own setters. */
const settingsSchema = z.object({
  configOptions: z.array(selectSchema.nullable().catch(null)).nullish(),
  modes: z
    .object({
      currentModeId: z.string(),
      availableModes: z.array(z.object({ id: z.string(), ...choiceFields })),
    })
    .nullish(),
  models: z
    .object({
      currentModelId: z.string(),
      availableModels: z.array(z.object({ modelId: z.string(), ...choiceFields })),
    })
    .nullish()
    .catch(null),
});

export interface AgentSettings {
  controls: ControlsPatch;
  /** Present if the selection is made with `session/set_config_option`. */
  modeConfigId: string | undefined;
  modelConfigId: string | undefined;
}

export const agentSettingsSchema = settingsSchema.transform(
  ({ configOptions, modes, models }): AgentSettings => {
    const [modeOption, modelOption] = ['mode', 'model'].map((category) =>
      configOptions?.find((option) => (option?.category ?? option?.id) === category),
    );
    return {
      modeConfigId: modes ? undefined : modeOption?.id,
      modelConfigId: modelOption?.id,
      controls: {
        ...(modeOption && { modes: modeOption.options.flat(), modeId: modeOption.currentValue }),
        ...(modes && { modes: modes.availableModes, modeId: modes.currentModeId }),
        ...(models && {
          models: models.availableModels.map(({ modelId, ...fields }) => ({
            id: modelId,
            ...fields,
          })),
          modelId: models.currentModelId,
        }),
        ...(modelOption && {
          models: modelOption.options.flat(),
          modelId: modelOption.currentValue,
        }),
      },
    };
  },
);

const planEntrySchema = z
  .object({
    content: z.string(),
    status: z.enum(['pending', 'in_progress', 'completed']).catch('pending'),
  })
  .transform(({ content, status }) => ({ text: content, status }));

/** Keyed by ACP's `sessionUpdate`. */
export const CONTROLS_UPDATE_SCHEMAS = new Map<string, z.ZodType<ControlsPatch>>([
  ['config_option_update', agentSettingsSchema.transform((settings) => settings.controls)],
  [
    'current_mode_update',
    z
      .object({ currentModeId: z.string() })
      .transform((update) => ({ modeId: update.currentModeId })),
  ],
  [
    'available_commands_update',
    z
      .object({
        availableCommands: z.array(
          z.object({ name: z.string(), description: z.string().catch('') }),
        ),
      })
      .transform((update) => ({ slashCommands: update.availableCommands })),
  ],
  [
    'plan',
    z
      .object({ entries: z.array(planEntrySchema) })
      .transform((update) => ({ plan: update.entries })),
  ],
]);
