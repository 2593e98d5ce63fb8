import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { TapTarget } from '../../components/TapTarget';
import { colors } from '../../theme/colors';
import { commonStyles, radii, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import type { Testament } from '../../types/bible';

interface TestamentTabsProps {
  testaments: Testament[];
  selected: Testament;
  onSelect: (testament: Testament) => void;
}

export function TestamentTabs({
  testaments,
  selected,
  onSelect,
}: TestamentTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[commonStyles.panel, styles.tabs]}>
      {testaments.map((testament) => (
        <TapTarget
          key={testament}
          role="tab"
          accessibilityLabel={t(`bible.testament.${testament}`)}
          aria-selected={testament === selected}
          onPress={() => onSelect(testament)}
          style={styles.target}
        >
          <View
            style={[
              commonStyles.centered,
              styles.tab,
              testament === selected && styles.selectedTab,
            ]}
          >
            <AppText
              variant="labelSmall"
              color={testament === selected ? 'inverseForeground' : 'secondaryForeground'}
              maxFontSizeMultiplier={maxFontScale.bar}
              style={commonStyles.centeredText}
            >
              {t(`bible.testament.${testament}`)}
            </AppText>
          </View>
        </TapTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radii.control },
  target: { flex: 1, padding: spacing.xs, borderRadius: radii.control },
  tab: { flexGrow: 1, paddingHorizontal: 2, borderRadius: radii.badge },
  selectedTab: { backgroundColor: colors.inverseBackground },
});
