import Constants from 'expo-constants';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Header, ListRow, Screen, Section, Text } from '../design-system/index.ts';
import { BackgroundSettings } from '../features/background/background-settings.tsx';
import { InterruptionSettings } from '../features/background/interruption-settings.tsx';
import { HostRow } from '../features/settings/host-row.tsx';
import { SpeechSettings } from '../features/settings/speech-settings.tsx';
import { VoiceSettings } from '../features/voice/voice-settings.tsx';
import { goBack, openPairing } from '../navigation/navigation.ts';
import { useHosts } from '../services/index.ts';

export function SettingsScreen(): ReactNode {
  const hosts = useHosts();
  return (
    <Screen header={<Header title="Settings" onBack={goBack} />}>
      <Section title="Paired desktops">
        {hosts.map((host) => (
          <HostRow key={host.id} host={host} />
        ))}
        <ListRow title="Pair a desktop" icon={Plus} onPress={() => openPairing()} />
      </Section>
      <VoiceSettings />
      <InterruptionSettings />
      <BackgroundSettings />
      <SpeechSettings />
      <Text variant="caption" color="textMuted" isCentered>
        Voice Coding Assistant {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
