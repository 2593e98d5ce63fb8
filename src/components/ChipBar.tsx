import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { commonStyles, radii, spacing } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { TapTarget } from './TapTarget';

interface ChipOption {
  key: string;
  label: string;
  accessibilityLabel?: string;
  isSelected: boolean;
  onPress: (() => void) | undefined;
}

export function ChipBar({ chips }: { chips: ChipOption[] }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ key, label, accessibilityLabel = label, isSelected, onPress }) => (
        <TapTarget
          key={key}
          accessibilityLabel={accessibilityLabel}
          aria-selected={isSelected}
          onPress={onPress}
          style={styles.target}
        >
          <View style={[commonStyles.centered, styles.chip, isSelected && styles.selectedChip]}>
            <AppText
              variant="labelSmall"
              color={
                isSelected ? 'inverseForeground' : onPress ? 'bodyForeground' : 'disabledForeground'
              }
              maxFontSizeMultiplier={maxFontScale.bar}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </View>
        </TapTarget>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs, marginBottom: spacing.xs },
  content: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  target: { justifyContent: 'center', borderRadius: radii.pill },
  chip: {
    minHeight: 40,
    maxWidth: 240,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.panelBackground,
  },
  selectedChip: {
    backgroundColor: colors.inverseBackground,
    borderColor: colors.inverseBackground,
  },
});
