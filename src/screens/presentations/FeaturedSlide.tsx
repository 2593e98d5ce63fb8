import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupHeading } from '../../components/GroupHeading';
import { AddRestrictionNote, AddToScheduleButton } from '../../components/ItemActions';
import { useStatusStore } from '../../hooks/stores';
import { useLiveItemOfKind } from '../../hooks/useLiveItem';
import { useStep } from '../../hooks/useStep';
import { useLargeImageMaxWidth } from '../../hooks/useWindowSize';
import { commonStyles, spacing } from '../../theme/layout';
import type { Presentation } from '../../types/media';
import { createSlideRef, isSameItem } from '../../utils/projectedItem';
import { SlideTile } from './SlideTile';
import { StepperRow } from './StepperRow';

const MIN_STEPPER_WIDTH = 360;

/** The live slide, or the one shown last. Its height is constant, so the grid never moves. */
export function FeaturedSlide({ presentation }: { presentation: Presentation }): ReactElement {
  const { t } = useTranslation();
  const firstSlide = createSlideRef(presentation, 0);
  const isLive = useLiveItemOfKind('presentation')?.refId === presentation.id;
  const slideIndex = useStatusStore(
    (store) =>
      store.projectionHistory.find((item) => isSameItem(item, firstSlide))?.slideIndex ?? 0,
  );
  const stepBack = useStep(-1);
  const stepForward = useStep(1);
  const maxWidth = useLargeImageMaxWidth();
  const position = t('common.position', {
    position: slideIndex + 1,
    total: presentation.slideCount,
  });
  return (
    <View style={[commonStyles.gridHeading, styles.header]}>
      <View style={[styles.slideColumn, { maxWidth: Math.max(maxWidth, MIN_STEPPER_WIDTH) }]}>
        <View style={[styles.slideColumn, { maxWidth }]}>
          <SlideTile presentation={presentation} slideIndex={slideIndex} isFeatured />
        </View>
        <StepperRow
          position={isLive ? position : t('presentations.notLive')}
          onPrevious={isLive ? stepBack : undefined}
          onNext={isLive ? stepForward : undefined}
        />
      </View>
      <View style={commonStyles.row}>
        <View style={styles.heading}>
          <GroupHeading title={t('presentations.allSlides')} />
        </View>
        <AddToScheduleButton item={firstSlide} style={styles.addButton} />
      </View>
      <AddRestrictionNote />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  slideColumn: { width: '100%', alignSelf: 'center', gap: spacing.md },
  heading: { flex: 1, minWidth: 100 },
  addButton: { flexShrink: 1, paddingHorizontal: spacing.lg },
});
