import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { LoadPlaceholder } from '../../components/LoadPlaceholder';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useBibleBook, useVerses } from '../../hooks/useBible';
import { useLibraryList } from '../../hooks/useLibraryList';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { useContentWidth } from '../../hooks/useContentWidth';
import { commonStyles } from '../../theme/layout';
import { ChapterButtons } from './ChapterButtons';
import { VerseList } from './VerseList';

// In a narrower header, the chapter buttons would leave no room for a long book name.
const WIDE_HEADER_MIN_WIDTH = 600;

export function VerseListScreen({
  navigation,
  route: { params },
}: ScreenProps<'BibleVerses'>): ReactElement {
  const { t } = useTranslation();
  const translations = useLibraryList('translations');
  const { translation, book } = useBibleBook(params);
  const verses = useVerses(book ? params : null);
  const isWide = useContentWidth() >= WIDE_HEADER_MIN_WIDTH;
  if (!book) return <MissingItemScreen title={t('bible.title')} loadState={translations} />;
  const bookName = book.name;

  function renderContent(): ReactElement {
    if (verses.data?.length === 0 || verses.loadError === 'notFound') {
      return <EmptyState icon="book-open-blank-variant" title={t('bible.emptyChapter')} />;
    }
    if (!verses.data) return <LoadPlaceholder loadState={verses} shape="text" />;
    const chapterKey = `${params.translationId}:${params.book}:${params.chapter}`;
    return <VerseList key={chapterKey} params={params} bookName={bookName} verses={verses.data} />;
  }

  const chapterButtons = (
    <ChapterButtons
      chapter={params.chapter}
      chapterCount={book.chapterCount}
      onSelect={(chapter) => navigation.setParams({ chapter, verse: undefined })}
    />
  );
  const header = (
    <ScreenHeader title={`${bookName} ${params.chapter}`} subtitle={translation?.name}>
      {isWide && chapterButtons}
    </ScreenHeader>
  );
  return (
    <ScreenFrame header={header}>
      {!isWide && <View style={commonStyles.toolbar}>{chapterButtons}</View>}
      {renderContent()}
    </ScreenFrame>
  );
}
