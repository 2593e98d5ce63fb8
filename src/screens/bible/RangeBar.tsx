import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ItemActions } from '../../components/ItemActions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import type { ProjectedItemRef } from '../../types/projection';
import { MAX_RANGE_VERSE_COUNT } from '../../utils/bibleRange';

interface RangeBarProps {
  item: ProjectedItemRef;
  verseCount: number;
  onClose: () => void;
}

export function RangeBar({ item, verseCount, onClose }: RangeBarProps): ReactElement {
  const { t } = useTranslation();
  const isTooLong = verseCount > MAX_RANGE_VERSE_COUNT;
  const limitMessage = t('bible.rangeTooLong', { max: MAX_RANGE_VERSE_COUNT });
  useAnnouncement(isTooLong ? limitMessage : item.title);
  return (
    <View style={[commonStyles.panel, styles.bar]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale.bar}>
            {item.title}
          </AppText>
          <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale.bar}>
            {t('bible.verseCount', { count: verseCount })}
          </AppText>
        </View>
        <IconButton icon="close" label={t('bible.cancelRange')} onPress={onClose} />
      </View>
      {isTooLong && (
        <AppText variant="secondary" color="warningIndicator" style={styles.limit}>
          {limitMessage}
        </AppText>
      )}
      <ItemActions item={isTooLong ? null : item} onAction={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    margin: spacing.sm,
    padding: spacing.md,
    paddingTop: 0,
    borderColor: colors.controlOutline,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  limit: { marginBottom: spacing.sm },
});
