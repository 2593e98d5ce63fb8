import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TapTarget } from '../../components/TapTarget';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { useColumnCount } from '../../hooks/useContentWidth';
import { commonStyles, radii, spacing } from '../../theme/layout';
import type { BibleBook, Testament } from '../../types/bible';
import { TestamentTabs } from './TestamentTabs';

const TESTAMENTS: Testament[] = ['OT', 'NT', 'additional'];
const CELL_PADDING = 10;
const AVERAGE_LETTER_WIDTH = 7;

/** Wide enough for the longest word, so that a name wraps between words only. */
function getMinCellWidth(books: BibleBook[], fontScale: number): number {
  const wordLengths = books.flatMap(({ name }) => name.split(' ').map((word) => word.length));
  return Math.max(12, ...wordLengths) * AVERAGE_LETTER_WIDTH * fontScale + 2 * CELL_PADDING;
}

export function BookGrid({
  translationId,
  books,
}: {
  translationId: string;
  books: BibleBook[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const testaments = TESTAMENTS.filter((testament) =>
    books.some((book) => book.testament === testament),
  );
  const [chosenTestament, setChosenTestament] = useState<Testament>();
  const testament = testaments.find((entry) => entry === chosenTestament) ?? testaments[0] ?? 'OT';
  const columnCount = useColumnCount(getMinCellWidth(books, useWindowDimensions().fontScale));
  // Slightly under an exact share, so that pixel rounding cannot wrap the last cell of a row.
  const cellWidth = `${99.9 / columnCount}%` as const;

  function openBook({ id, chapterCount }: BibleBook): void {
    const bookRef = { translationId, book: id };
    if (chapterCount === 1) navigation.navigate('BibleVerses', { ...bookRef, chapter: 1 });
    else navigation.navigate('BibleChapters', bookRef);
  }

  return (
    <>
      {testaments.length > 1 && (
        <View style={[commonStyles.toolbar, styles.tabs]}>
          <TestamentTabs
            testaments={testaments}
            selected={testament}
            onSelect={setChosenTestament}
          />
        </View>
      )}
      <ScrollView
        key={testament}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[commonStyles.gridContent, styles.grid]}
      >
        {books
          .filter((book) => book.testament === testament)
          .map((book) => (
            <View key={book.id} style={[styles.cell, { width: cellWidth }]}>
              <TapTarget
                accessibilityLabel={book.name}
                onPress={() => openBook(book)}
                style={[commonStyles.panel, styles.book]}
              >
                <AppText variant="labelSmall">{book.name}</AppText>
                <AppText variant="secondary">
                  {t('bible.chapterCount', { count: book.chapterCount })}
                </AppText>
              </TapTarget>
            </View>
          ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: spacing.xs },
  book: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: 60,
    padding: CELL_PADDING,
    paddingRight: 2,
    borderRadius: radii.control,
  },
});
