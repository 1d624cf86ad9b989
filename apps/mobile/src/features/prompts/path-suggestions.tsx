import type { ReactNode } from 'react';
import { SuggestionList } from './suggestion-list.tsx';
import type { PathCompletion } from './use-path-completion.ts';

export function PathSuggestions({ completion }: { completion: PathCompletion }): ReactNode {
  const suggestions = completion.paths.map((path) => {
    // A directory's name includes its final slash.
    const nameIndex = path.slice(0, -1).lastIndexOf('/') + 1;
    return { value: path, title: path.slice(nameIndex), description: path.slice(0, nameIndex) };
  });
  return (
    <SuggestionList
      label="Paths"
      suggestions={suggestions}
      activeIndex={completion.activeIndex}
      onSelect={completion.selectPath}
    />
  );
}
