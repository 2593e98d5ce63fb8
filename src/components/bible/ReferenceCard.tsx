import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useVerses } from '../../hooks/useBible';
import { useItemState } from '../../hooks/useLiveItem';
import type { LoadState } from '../../hooks/useLoadState';
import { useIsWindowNarrow } from '../../hooks/useWindowSize';
import { commonStyles, radii, spacing } from '../../theme/layout';
import type { BibleRange, Verse } from '../../types/bible';
import { createBibleRef, MAX_RANGE_VERSE_COUNT } from '../../utils/bibleRange';
import { isSameItem } from '../../utils/projectedItem';
import { isVerseInRange } from '../../utils/verseSelection';
import { AppText, PassageText } from '../AppText';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ItemActions } from '../ItemActions';
import { KindIcon } from '../KindIcon';
import { describeItem, stateSurfaces } from '../itemState';
import { TapTarget } from '../TapTarget';

const LIVE_TILE_COLORS = {
  foreground: 'projectionIndicator',
  background: 'projectionBadgeBackground',
} as const;

interface ReferenceCardProps {
  bookName: string;
  range: BibleRange;
  onOpen: () => void;
}

/** Why the range cannot be projected, or null when it can. */
function getRangeErrorMessage(
  t: TFunction,
  { bookName, range }: ReferenceCardProps,
  { data: verses, loadError }: LoadState<Verse[]>,
): string | null {
  if (!verses) {
    if (loadError === 'offline') return t('common.needsComputer');
    return loadError ? t(`failure.${loadError}`) : t('common.loading');
  }
  const chapter = `${bookName} ${range.chapter}`;
  const lastVerse = verses.at(-1)?.verse ?? 0;
  if (range.toVerse > lastVerse) return t('bible.missingVerse', { chapter, count: lastVerse });
  const verseCount = verses.filter(({ verse }) => isVerseInRange(verse, range)).length;
  if (verseCount === 0) return t('bible.skippedVerse', { chapter, verse: range.fromVerse });
  return verseCount > MAX_RANGE_VERSE_COUNT
    ? t('bible.rangeTooLong', { max: MAX_RANGE_VERSE_COUNT })
    : null;
}

/** A typed verse or range, with its text and its actions. */
export function ReferenceCard(props: ReferenceCardProps): ReactElement {
  const { t } = useTranslation();
  const { bookName, range, onOpen } = props;
  const verses = useVerses(range);
  const rangeVerses = verses.data?.filter(({ verse }) => isVerseInRange(verse, range)) ?? [];
  const errorMessage = getRangeErrorMessage(t, props, verses);
  // A translation may skip the verse that the typed range starts or ends on.
  const existingRange = {
    ...range,
    fromVerse: rangeVerses[0]?.verse ?? range.fromVerse,
    toVerse: rangeVerses.at(-1)?.verse ?? range.toVerse,
  };
  const itemRef = createBibleRef(bookName, errorMessage ? range : existingRange);
  useAnnouncement(verses.data ? errorMessage : null);
  const state = useItemState((item) => isSameItem(item, itemRef));

  // The buttons come first, so that the keyboard does not cover them and loading does not move them.
  return (
    <View style={[commonStyles.panel, styles.card, stateSurfaces[state]]}>
      <TapTarget
        accessibilityLabel={describeItem(t, [itemRef.title], state)}
        onPress={onOpen}
        style={styles.titleRow}
      >
        {state === 'live' ? (
          <IconTile icon="access-point" tileColors={LIVE_TILE_COLORS} />
        ) : (
          <KindIcon kind="bible" />
        )}
        <AppText
          variant={useIsWindowNarrow() ? 'bodyStrong' : 'subtitle'}
          style={commonStyles.fill}
        >
          {itemRef.title}
        </AppText>
        <Icon name="chevron-right" />
      </TapTarget>
      <ItemActions item={errorMessage ? null : itemRef} />
      {errorMessage ? (
        <AppText
          variant="description"
          role="alert"
          color={verses.data ? 'warningIndicator' : undefined}
        >
          {errorMessage}
        </AppText>
      ) : (
        <PassageText variant="scripture" numberOfLines={8}>
          {rangeVerses.map(({ text }) => text).join(' ')}
        </PassageText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.control,
  },
});
