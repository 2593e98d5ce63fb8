import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GroupHeading } from '../../components/GroupHeading';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeItem, stateSurfaces } from '../../components/itemState';
import { TapTarget } from '../../components/TapTarget';
import { useBibleBook, useVerseState } from '../../hooks/useBible';
import { useLibraryList } from '../../hooks/useLibraryList';
import { useRouteNavigation, type ScreenProps } from '../../hooks/useRouteNavigation';
import { useColumnCount } from '../../hooks/useContentWidth';
import { commonStyles, radii, spacing } from '../../theme/layout';
import type { BibleChapterRef } from '../../types/bible';

const MIN_CELL_WIDTH = 60;

function ChapterCell({ chapterRef }: { chapterRef: BibleChapterRef }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const state = useVerseState(chapterRef, null);
  return (
    <View style={commonStyles.gridCell}>
      <TapTarget
        accessibilityLabel={describeItem(
          t,
          [t('bible.chapter', { chapter: chapterRef.chapter })],
          state,
        )}
        onPress={() => navigation.navigate('BibleVerses', chapterRef)}
        style={[commonStyles.panel, commonStyles.centered, styles.chapter, stateSurfaces[state]]}
      >
        <AppText variant="bodyStrong">{chapterRef.chapter}</AppText>
        {state === 'live' && <View style={[commonStyles.liveDot, styles.dot]} />}
      </TapTarget>
    </View>
  );
}

export function ChapterGridScreen({
  route: { params },
}: ScreenProps<'BibleChapters'>): ReactElement {
  const { t } = useTranslation();
  const translations = useLibraryList('translations');
  const { translation, book } = useBibleBook(params);
  const columnCount = useColumnCount(MIN_CELL_WIDTH * useWindowDimensions().fontScale);
  if (!book) return <MissingItemScreen title={t('bible.title')} loadState={translations} />;
  return (
    <ScreenFrame
      header={<ScreenHeader title={book.name} subtitle={translation?.name} />}
      isFullWidth
    >
      <FlashList
        data={Array.from({ length: book.chapterCount }, (_, index) => index + 1)}
        numColumns={columnCount}
        keyExtractor={String}
        renderItem={({ item: chapter }) => <ChapterCell chapterRef={{ ...params, chapter }} />}
        ListHeaderComponent={
          <GroupHeading title={t('bible.chapters')} detail={String(book.chapterCount)} />
        }
        ListHeaderComponentStyle={commonStyles.gridHeading}
        contentContainerStyle={commonStyles.gridContent}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  chapter: { minHeight: MIN_CELL_WIDTH, borderRadius: radii.control },
  dot: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
