import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DeletedCard } from '../../components/Sync/DeletedCard';
import {
  EmptyState,
  RecyclingList,
  Screen,
  ScreenHeader,
  ScrollContent,
  SearchField,
} from '../../components/ui';
import { getDocumentTitle } from '../../domain/documents/labels';
import type { DocumentSummary } from '../../domain/documents/summary';
import { createItemSearch } from '../../domain/search';
import { useDeletedSummaries } from '../../hooks/useDocumentSummaries';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { spacing } from '../../theme';

const searchByTitle = createItemSearch<DocumentSummary>(summary => [
  getDocumentTitle(summary),
]);

export function RecentlyDeletedScreen() {
  const summaries = useDeletedSummaries();
  const insets = useSafeAreaInsets();
  const { isWide, hasLargeText } = useWindowLayout();
  const columnCount = isWide && !hasLargeText ? 2 : 1;
  const [query, setQuery] = useState('');
  const matches = useMemo(
    () => searchByTitle(summaries, query),
    [summaries, query],
  );

  return (
    <Screen>
      <ScreenHeader title="Recently deleted">
        {summaries.length > 0 && (
          <SearchField
            placeholder="Search deleted items"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </ScreenHeader>
      {matches.length > 0 ? (
        <RecyclingList
          key={columnCount}
          data={matches}
          numColumns={columnCount}
          keyExtractor={summary => summary.id}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <DeletedCard summary={item} />
            </View>
          )}
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            padding: spacing.md,
            paddingBottom: spacing.md + insets.bottom,
          }}
        />
      ) : (
        <ScrollContent>
          {summaries.length > 0 ? (
            <EmptyState
              icon={SearchX}
              title="No matches"
              message="Nothing that was deleted has that title."
              action={{ label: 'Clear search', onPress: () => setQuery('') }}
            />
          ) : (
            <EmptyState
              icon={Trash}
              title="Nothing deleted"
              message="Whatever your staff deletes is kept here, ready to be restored."
            />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: spacing.xs },
});
