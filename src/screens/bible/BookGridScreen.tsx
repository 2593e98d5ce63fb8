import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ReferenceResults } from '../../components/bible/ReferenceResults';
import { EmptyState } from '../../components/EmptyState';
import { EmptyListState, LoadPlaceholder } from '../../components/LoadPlaceholder';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { useVisitedList } from '../../hooks/useVisitedList';
import { useSelectedTranslation } from '../../hooks/useBible';
import { useListSubtitle } from '../../hooks/useListSubtitle';
import { useReferenceSearch } from '../../hooks/useReferenceSearch';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { commonStyles, radii, spacing } from '../../theme/layout';
import { BookGrid } from './BookGrid';

export function BookGridScreen({ navigation }: ScreenProps<'BibleBooks'>): ReactElement {
  const { t } = useTranslation();
  const translations = useVisitedList('translations');
  const translation = useSelectedTranslation();
  const [query, setQuery] = useState('');
  const search = useReferenceSearch(query, translation);

  function renderContent(): ReactElement {
    if (!translations.data) return <LoadPlaceholder loadState={translations} shape="grid" />;
    if (!translation?.books?.length) {
      return (
        <EmptyListState
          loadState={translations}
          icon="book-off-outline"
          title={t('bible.empty')}
          hint={t('bible.emptyHint')}
        />
      );
    }
    if (query.trim() === '')
      return <BookGrid translationId={translation.id} books={translation.books} />;
    if (search.matches.length === 0 && search.chapterErrorMessage === null) {
      return (
        <EmptyState
          icon="book-search-outline"
          title={t('bible.noMatch')}
          hint={t('bible.noMatchHint')}
        />
      );
    }
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[commonStyles.listContent, commonStyles.readableColumn]}
      >
        <ReferenceResults {...search} />
      </ScrollView>
    );
  }

  const header = (
    <ScreenHeader title={t('bible.title')} subtitle={useListSubtitle('translations', '')}>
      {translation && (
        <ActionButton
          label={translation.abbreviation}
          accessibilityLabel={`${t('bible.chooseTranslation')}, ${translation.name}`}
          trailingIcon="chevron-down"
          onPress={() => navigation.navigate('BibleTranslations')}
          style={styles.translationButton}
        />
      )}
    </ScreenHeader>
  );
  return (
    <ScreenFrame header={header} isFullWidth>
      <View style={commonStyles.toolbar}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('bible.searchPlaceholder')}
        />
      </View>
      {renderContent()}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  translationButton: { maxWidth: 140, paddingLeft: spacing.lg, borderRadius: radii.pill },
});
