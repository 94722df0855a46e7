import { useDeferredValue, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { GUTTER, SPACING } from '../../constants/theme';
import { searchIdeas, type IdeaWithLocation } from '../../domain/entries/searchIdeas';
import { EmptyState } from '../ui/EmptyState';
import { layoutStyles } from '../ui/layout';
import { TextInput } from '../ui/TextInput';
import { IdeaCard } from './IdeaCard';

export function IdeaList({ ideas }: { ideas: readonly IdeaWithLocation[] }) {
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const matchingIdeas = searchIdeas(ideas, deferredSearchText);
  return (
    <>
      <TextInput
        aria-label="Search ideas"
        placeholder="Search ideas"
        icon="magnify"
        enterKeyHint="search"
        autoCorrect={false}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <FlatList
        data={matchingIdeas}
        renderItem={({ item }) => <IdeaCard idea={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title="No ideas match"
            hint="Try fewer words, or the name of a venue or swim."
          />
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.scrollContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: GUTTER, marginTop: SPACING.xs, marginBottom: SPACING.sm },
});
