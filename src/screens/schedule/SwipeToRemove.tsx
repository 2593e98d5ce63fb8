import { useRef, useState, type ReactElement, type ReactNode } from 'react';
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
  /** Undefined disables the swipe. */
  onRemove: (() => void) | undefined;
  children: ReactNode;
}

/** A swipe only reveals the button, so a swipe that was meant to close the drawer loses no row. */
export function SwipeToRemove({ title, onRemove, children }: SwipeToRemoveProps): ReactElement {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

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
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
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
