import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Banner,
  EmptyState,
  Header,
  LoadingState,
  Screen,
  spacing,
  TextField,
} from '../design-system/index.ts';
import { SearchResultRow } from '../features/search/search-result-row.tsx';
import { useMessageSearch } from '../features/search/use-message-search.ts';
import { goBack } from '../navigation/navigation.ts';
import { getErrorText } from '../services/index.ts';

export function SearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const query = text.trim();
  return (
    <Screen layout="column" header={<Header title="Search" onBack={goBack} />}>
      <TextField
        label="Search messages"
        isLabelHidden
        placeholder="Search messages"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        value={text}
        onChangeText={setText}
        containerStyle={styles.item}
      />
      {query === '' ? (
        <EmptyState
          icon={Search}
          title="Search every session"
          message="Find what you or an agent said, on all your paired desktops. Put a phrase in quotes."
        />
      ) : (
        <SearchResults query={query} />
      )}
    </Screen>
  );
}

function SearchResults({ query }: { query: string }): ReactNode {
  const { outcome, loadNextPage } = useMessageSearch(query);
  if (!outcome) return <LoadingState label="Searching…" />;
  const { results, failures, pendingHosts } = outcome;
  const pendingNames = pendingHosts.map(({ record }) => record.getState().name).join(', ');
  return (
    <>
      {failures.map(({ host, error, refetch }) => (
        <Banner
          key={host.id}
          tone="warning"
          message={`${host.record.getState().name} ${results.some((result) => result.host === host) ? 'has more results' : 'wasn’t searched'}`}
          detail={getErrorText(error)}
          actions={[{ label: 'Try again', onPress: () => void refetch() }]}
          style={styles.item}
        />
      ))}
      {results.length + failures.length + pendingHosts.length === 0 ? (
        <EmptyState
          icon={SearchX}
          title="No matching messages"
          message="Try fewer or other words."
        />
      ) : (
        <FlashList
          key={outcome.query}
          data={results}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <SearchResultRow result={item} />}
          ListFooterComponent={
            pendingHosts.length > 0 ? <LoadingState label={`Searching ${pendingNames}…`} /> : null
          }
          onEndReached={loadNextPage}
          onEndReachedThreshold={1}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
