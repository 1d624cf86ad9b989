import type { SessionControls } from '@voice-coding/protocol';
import * as z from 'zod';
import { PLANNING_MODE_ID, type AgentProfile } from '../agent-profile.ts';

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

type ReportedSettings = z.infer<typeof settingsSchema>;

/** Presents the profile's `planningOption` as one more mode. */
function addPlanningMode(
  { planningOption, askingModeIds }: AgentProfile,
  { configOptions }: ReportedSettings,
  controls: ControlsPatch,
): ControlsPatch {
  const option = configOptions?.find((candidate) => candidate?.id === planningOption?.configId);
  const choice = option?.options.flat().find(({ id }) => id === planningOption?.onValue);
  if (!option || !choice || !controls.modes) return controls;
  const isPlanning = option.currentValue === choice.id && controls.modeId === askingModeIds?.[0];
  return {
    ...controls,
    modes: [...controls.modes, { ...choice, id: PLANNING_MODE_ID }],
    ...(isPlanning && { modeId: PLANNING_MODE_ID }),
  };
}

function normalizeSettings(profile: AgentProfile, settings: ReportedSettings): AgentSettings {
  const { configOptions, modes, models } = settings;
  const [modeOption, modelOption] = ['mode', 'model'].map((category) =>
    configOptions?.find((option) => (option?.category ?? option?.id) === category),
  );
  return {
    modeConfigId: modes ? undefined : modeOption?.id,
    modelConfigId: modelOption?.id,
    controls: addPlanningMode(profile, settings, {
      ...(modeOption && { modes: modeOption.options.flat(), modeId: modeOption.currentValue }),
      ...(modes && { modes: modes.availableModes, modeId: modes.currentModeId }),
      ...(models && {
        models: models.availableModels.map(({ modelId, ...fields }) => ({
          id: modelId,
          ...fields,
        })),
        modelId: models.currentModelId,
      }),
      ...(modelOption && { models: modelOption.options.flat(), modelId: modelOption.currentValue }),
    }),
  };
}

export function parseAgentSettings(profile: AgentProfile, response: unknown): AgentSettings {
  return normalizeSettings(profile, settingsSchema.parse(response));
}

const planEntrySchema = z
  .object({
    content: z.string(),
    status: z.enum(['pending', 'in_progress', 'completed']).catch('pending'),
  })
  .transform(({ content, status }) => ({ text: content, status }));

/** Keyed by ACP's `sessionUpdate`. */
export const CONTROLS_UPDATE_SCHEMAS = new Map<string, z.ZodType<ControlsPatch>>([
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

/** `kind` is the `sessionUpdate` of `update`. Returns `undefined` for a malformed update or one without controls. */
export function decodeControlsUpdate(
  profile: AgentProfile,
  kind: string,
  update: unknown,
): ControlsPatch | undefined {
  if (kind !== 'config_option_update')
    return CONTROLS_UPDATE_SCHEMAS.get(kind)?.safeParse(update).data;
  const settings = settingsSchema.safeParse(update).data;
  return settings && normalizeSettings(profile, settings).controls;
}
