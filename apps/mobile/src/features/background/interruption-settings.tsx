import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Section, Switch } from '../../design-system/index.ts';
import { useServices } from '../../services/index.ts';
import { settingsStore, updateSettings } from '../../services/settings-store.ts';

export function InterruptionSettings(): ReactNode {
  const { voiceInterruption, mediaButtons } = useStore(settingsStore);
  const routeText =
    useServices().speech.media.backgroundSupport === 'phone'
      ? 'Works only with a headset.'
      : 'Works best with headphones.';
  return (
    <Section title="Interrupting a readout">
      <Switch
        label="Interrupt by voice"
        description={`Speaking pauses a reply, but never an approval or a question. ${routeText}`}
        value={voiceInterruption}
        onChange={(value) => updateSettings({ voiceInterruption: value })}
      />
      <Switch
        label="Headset buttons"
        description="Play/pause pauses and continues, and next track skips. They never decide anything."
        value={mediaButtons}
        onChange={(value) => updateSettings({ mediaButtons: value })}
      />
    </Section>
  );
}
