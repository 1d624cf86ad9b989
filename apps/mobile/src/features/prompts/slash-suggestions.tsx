import type { ReactNode } from 'react';
import { useControls } from '../controls/use-controls.ts';
import { SuggestionList } from './suggestion-list.tsx';

const CLEAR_COMMAND = { name: 'clear', description: 'Start a fresh context and keep the history' };

interface SlashSuggestionsProps {
  draft: string;
  onSelect: (draft: string) => void;
}

export function SlashSuggestions({ draft, onSelect }: SlashSuggestionsProps): ReactNode {
  const agentCommands = useControls()?.slashCommands ?? [];
  const query = /^\/(\S*)$/.exec(draft)?.[1]?.toLowerCase();
  if (query === undefined) return null;

  const commands = [
    CLEAR_COMMAND,
    ...agentCommands.filter(({ name }) => name !== CLEAR_COMMAND.name),
  ].filter(({ name }) => name.toLowerCase().includes(query));
  const suggestions = commands.map(({ name, description }) => ({
    value: `/${name} `,
    title: `/${name}`,
    description,
  }));
  return <SuggestionList label="Commands" suggestions={suggestions} onSelect={onSelect} />;
}
