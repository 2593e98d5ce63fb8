import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadPlaceholder } from '../../components/LoadPlaceholder';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBibleBook, useVerses } from '../../hooks/useBible';
import { useLibraryList } from '../../hooks/useLibraryList';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import type { StepDirection } from '../../types/projection';
import { VerseList } from './VerseList';

export function VerseListScreen({
  navigation,
  route: { params },
}: ScreenProps<'BibleVerses'>): ReactElement {
  const { t } = useTranslation();
  const translations = useLibraryList('translations');
  const { translation, book } = useBibleBook(params);
  const verses = useVerses(book ? params : null);
  if (!book) return <MissingItemScreen title={t('bible.title')} loadState={translations} />;
  const { name: bookName, chapterCount } = book;

  function getChapterHandler(direction: StepDirection): (() => void) | undefined {
    const chapter = params.chapter + direction;
    const hasChapter = chapter >= 1 && chapter <= chapterCount;
    return hasChapter ? () => navigation.setParams({ chapter, verse: undefined }) : undefined;
  }

  function renderContent(): ReactElement {
    if (verses.data?.length === 0 || verses.problem === 'notFound') {
      return <EmptyState icon="book-open-blank-variant" title={t('bible.emptyChapter')} />;
    }
    if (!verses.data) return <LoadPlaceholder loadState={verses} shape="text" />;
    const chapterKey = `${params.translationId}:${params.book}:${params.chapter}`;
    return <VerseList key={chapterKey} params={params} bookName={bookName} verses={verses.data} />;
  }

  const header = (
    <ScreenHeader title={`${bookName} ${params.chapter}`} subtitle={translation?.name}>
      <View style={styles.chapterButtons}>
        <IconButton
          icon="chevron-left"
          label={t('bible.previousChapter')}
          onPress={getChapterHandler(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('bible.nextChapter')}
          onPress={getChapterHandler(1)}
        />
      </View>
    </ScreenHeader>
  );
  return <ScreenFrame header={header}>{renderContent()}</ScreenFrame>;
}

const styles = StyleSheet.create({ chapterButtons: { flexDirection: 'row' } });
