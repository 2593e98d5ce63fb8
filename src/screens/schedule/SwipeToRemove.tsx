import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { TapTarget } from '../../components/TapTarget';
import { colors } from '../../theme/colors';
import { commonStyles, radii, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';

interface SwipeToRemoveProps {
  title: string;
  /** True from the start of a swipe until the row has closed again. */
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  /** Undefined disables the swipe. */
  onRemove: (() => void) | undefined;
  registerOpenRow: (row: SwipeableMethods | null) => void;
  children: ReactNode;
}

/** A swipe only reveals the button, so a swipe that was meant to close the drawer loses no row. */
export function SwipeToRemove(props: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const { title, isOpen, onRemove, registerOpenRow, onOpenChange, children } = props;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // Stable callbacks keep the swipeable's gestures and its ref's identity between renders.
  const handleOpen = useCallback(() => {
    onOpenChange(true);
    registerOpenRow(swipeableRef.current);
  }, [registerOpenRow, onOpenChange]);
  const handleClose = useCallback(() => onOpenChange(false), [onOpenChange]);

  function removeRow(): void {
    swipeableRef.current?.close();
    onRemove?.();
  }

  function renderRemoveButton(): ReactElement {
    return (
      <TapTarget
        accessibilityLabel={t('schedule.removeItem', { title })}
        aria-hidden={!isOpen}
        onPress={isOpen && onRemove ? removeRow : undefined}
        style={[commonStyles.centered, styles.button]}
      >
        <Icon name="trash-can-outline" color="inverseForeground" />
        <AppText
          variant="labelSmall"
          color="inverseForeground"
          maxFontSizeMultiplier={maxFontScale.bar}
        >
          {t('schedule.remove')}
        </AppText>
      </TapTarget>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID="schedule-row"
      enabled={onRemove !== undefined || isOpen}
      overshootRight={false}
      renderRightActions={renderRemoveButton}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={handleClose}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.panel },
  button: {
    minWidth: 92,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.projectionIndicator,
  },
});
