import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Icon, ListRow, Section, Switch } from '../../design-system/index.ts';
import { openVoiceHelp } from '../../navigation/navigation.ts';
import { useServices } from '../../services/index.ts';
import { updateSettings } from '../../services/settings-store.ts';
import { ChoiceSetting } from './choice-setting.tsx';

/** Hermes has no `Intl.DisplayNames`, so phones show the tag. */
function getLanguageName(tag: string): string {
  if (!('DisplayNames' in Intl)) return tag;
  return (
    new Intl.DisplayNames('en', { type: 'language', languageDisplay: 'standard' }).of(tag) ?? tag
  );
}

export function VoiceCommandsSwitch(): ReactNode {
  const { voiceCommands } = useStore(useServices().voice.settings);
  return (
    <Switch
      label="Voice commands"
      description="When off, phrases like “stop” go to the agent."
      value={voiceCommands}
      onChange={(value) => updateSettings({ voiceCommands: value })}
    />
  );
}

export function VoiceSettings(): ReactNode {
  const { speech, voice } = useServices();
  const { microphone, readouts, briefReadouts, quickReplies, language, voiceId } = useStore(
    voice.settings,
  );
  const languages = useQuery({
    queryKey: ['speech', 'languages'],
    queryFn: () => speech.recognizer.listLanguages(),
    select: (tags) => tags.map((tag) => ({ value: tag, label: getLanguageName(tag) })),
  });
  const voices = useQuery({
    queryKey: ['speech', 'voices', language],
    queryFn: () => speech.synthesizer.listVoices(language),
    select: (items) =>
      items.map((item) => ({ value: item.id, label: item.name, description: item.language })),
  });
  const selectedVoice = voices.data?.find(({ value }) => value === voiceId) ?? voices.data?.[0];

  function selectVoice(value: string): void {
    updateSettings({ voiceId: value });
    voice.dispatch({ type: 'voiceSelected' });
  }

  return (
    <Section title="Conversation">
      <Switch
        label="Microphone"
        description="Listens while a session is open. Audio never leaves this device."
        value={microphone}
        onChange={(value) => updateSettings({ microphone: value })}
      />
      <Switch
        label="Readouts"
        description="Reads replies and requests aloud, and plays sounds."
        value={readouts}
        onChange={(value) => updateSettings({ readouts: value })}
      />
      <Switch
        label="Brief readouts"
        description="Skips the agent’s remarks between steps, and shortens its report of a change."
        value={briefReadouts}
        onChange={(value) => updateSettings({ briefReadouts: value })}
      />
      <Switch
        label="Quick replies"
        description="Sends a complete request after a shorter pause, so the agent may start or answer before you have finished. In a browser, more words are misheard. English only."
        value={quickReplies}
        onChange={(value) => updateSettings({ quickReplies: value })}
      />
      <VoiceCommandsSwitch />
      <ListRow
        title="What you can say"
        accessory={<Icon icon={ChevronRight} />}
        onPress={openVoiceHelp}
      />
      <ChoiceSetting
        title="Language"
        options={languages}
        value={language}
        placeholder={getLanguageName(language)}
        emptyText="This device recognizes no language offline."
        onChange={(value) => updateSettings({ language: value, voiceId: null })}
      />
      <ChoiceSetting
        title="Voice"
        options={voices}
        value={selectedVoice?.value}
        placeholder={voices.isPending ? 'Checking…' : 'No offline voice'}
        emptyText="This device has no offline voice for this language. Add one in its speech settings."
        onChange={selectVoice}
      />
    </Section>
  );
}
