import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, PassageText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { describeItem, stateSurfaces } from '../../components/itemState';
import { TapTarget } from '../../components/TapTarget';
import { useVerseState } from '../../hooks/useBible';
import { useProjectItem } from '../../hooks/useProjectItem';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';
import type { BibleChapterRef, Verse } from '../../types/bible';
import { createBibleRef } from '../../utils/bibleRange';
import { getTextDirection } from '../../utils/textDirection';

interface VerseRowProps {
  chapterRef: BibleChapterRef;
  bookName: string;
  verse: Verse;
  isSelected: boolean;
  onStartSelection: () => void;
  /** Defined while a range is being selected. A tap then does not project. */
  onExtendSelection: (() => void) | undefined;
}

export function VerseRow(props: VerseRowProps): ReactElement {
  const { t } = useTranslation();
  const { chapterRef, bookName, isSelected, onStartSelection, onExtendSelection } = props;
  const { verse, text } = props.verse;
  const state = useVerseState(chapterRef, verse);
  const verseRef = createBibleRef(bookName, { ...chapterRef, fromVerse: verse, toVerse: verse });
  const projectVerse = useProjectItem(verseRef);
  const isLive = state === 'live';
  return (
    <TapTarget
      accessibilityLabel={describeItem(t, [t('bible.verse', { verse }), text], state)}
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'startRange', label: t('bible.startRange') }]}
      onAccessibilityAction={onStartSelection}
      onPress={onExtendSelection ?? projectVerse}
      onLongPress={projectVerse && onStartSelection}
      style={[
        styles.row,
        getTextDirection(text) === 'rtl' && styles.rightToLeftRow,
        stateSurfaces[state],
        isSelected && styles.selectedRow,
      ]}
    >
      <View style={styles.numberColumn}>
        <AppText variant="labelSmall" color={isLive ? 'projectionIndicator' : 'bibleTint'}>
          {verse}
        </AppText>
        {/* Out of the flow, so that going live does not change the height of a one-line verse. */}
        <View>
          <View style={styles.stateIcon}>
            {state !== 'idle' && (
              <Icon
                name={isLive ? 'access-point' : 'timer-sand'}
                size={14}
                color={isLive ? 'projectionIndicator' : 'warningIndicator'}
              />
            )}
          </View>
        </View>
      </View>
      <PassageText variant="scripture" style={commonStyles.fill}>
        {text}
      </PassageText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingVertical: 11,
    paddingLeft: spacing.lg - 3,
    paddingRight: spacing.lg,
    borderLeftWidth: 3,
    borderColor: colors.screenBackground,
  },
  rightToLeftRow: { flexDirection: 'row-reverse' },
  selectedRow: { borderColor: colors.bibleTint, backgroundColor: colors.selectionBackground },
  numberColumn: { minWidth: 30, paddingTop: spacing.xs },
  stateIcon: { position: 'absolute' },
});
