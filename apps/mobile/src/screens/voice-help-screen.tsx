import { COMMAND_GROUPS } from '@voice-coding/voice';
import type { ReactNode } from 'react';
import { Card, Header, ListRow, Screen, Section, Text } from '../design-system/index.ts';
import { VoiceCommandsSwitch } from '../features/voice/voice-settings.tsx';
import { goBack } from '../navigation/navigation.ts';

export function VoiceHelpScreen(): ReactNode {
  return (
    <Screen header={<Header title="What you can say" onBack={goBack} />}>
      <Text color="textSecondary">
        Speak, then pause for a second. A command counts only when you say it on its own, in these
        or similar words. Everything else goes to the agent.
      </Text>
      <Card>
        <VoiceCommandsSwitch />
      </Card>
      <Section title="Approvals">
        <ListRow title="“approve”" subtitle="Allows the request that you just heard, once." />
        <ListRow title="“reject”" subtitle="Refuses it. What you said before is the reason." />
      </Section>
      <Section title="Questions">
        <ListRow
          title="“option two”"
          subtitle="Answers the agent’s question. The option’s name works too."
        />
      </Section>
      {COMMAND_GROUPS.map(({ title, commands }) => (
        <Section key={title} title={title}>
          {commands.map(({ phrase, description }) => (
            <ListRow key={phrase} title={`“${phrase}”`} subtitle={description} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
