import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { commonStyles } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';

interface ChapterButtonsProps {
  chapter: number;
  chapterCount: number;
  onSelect: (chapter: number) => void;
}

export function ChapterButtons({
  chapter,
  chapterCount,
  onSelect,
}: ChapterButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[commonStyles.panel, styles.buttons]}>
      <IconButton
        icon="chevron-left"
        label={t('bible.previousChapter')}
        onPress={chapter > 1 ? () => onSelect(chapter - 1) : undefined}
      />
      <AppText variant="secondary" maxFontSizeMultiplier={maxFontScale.bar}>
        {t('bible.chapterPosition', { chapter, total: chapterCount })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('bible.nextChapter')}
        onPress={chapter < chapterCount ? () => onSelect(chapter + 1) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
