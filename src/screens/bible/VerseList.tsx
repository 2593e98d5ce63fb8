import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { commonStyles, spacing } from '../../theme/layout';
import type { Verse } from '../../types/bible';
import type { RouteParams } from '../../types/navigation';
import { createBibleRef } from '../../utils/bibleRange';
import {
  extendSelection,
  isVerseInRange,
  startSelection,
  type VerseSelection,
} from '../../utils/verseSelection';
import { RangeBar } from './RangeBar';
import { VerseRow } from './VerseRow';

interface VerseListProps {
  params: RouteParams['BibleVerses'];
  bookName: string;
  verses: Verse[];
}

export function VerseList({ params, bookName, verses }: VerseListProps): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<VerseSelection>();
  const targetIndex = verses.findIndex(({ verse }) => verse === params.verse);
  const { listProps } = useScrollTarget<Verse>(targetIndex, params);
  const isSelected = ({ verse }: Verse): boolean => !!selection && isVerseInRange(verse, selection);
  return (
    <DoubleTapGuard contentKey={selection !== undefined} style={commonStyles.fill}>
      <FlashList
        {...listProps}
        data={verses}
        keyExtractor={({ verse }) => String(verse)}
        renderItem={({ item }) => (
          <VerseRow
            chapterRef={params}
            bookName={bookName}
            verse={item}
            isSelected={isSelected(item)}
            onStartSelection={() => setSelection(startSelection(item.verse))}
            onExtendSelection={
              selection && (() => setSelection(extendSelection(selection, item.verse)))
            }
          />
        )}
        ListHeaderComponent={
          <AppText variant="secondary" style={styles.hint}>
            {t('bible.rangeHint')}
          </AppText>
        }
      />
      {selection && (
        <RangeBar
          item={createBibleRef(bookName, { ...params, ...selection })}
          verseCount={verses.filter(isSelected).length}
          onClose={() => setSelection(undefined)}
        />
      )}
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
