import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useProjectionSummary } from '../../hooks/useProjectionSummary';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';
import { LiveItemLine } from './LiveItemLine';
import { ProjectionControls } from './ProjectionControls';

const SINGLE_ROW_MIN_WIDTH = 640;
// Below this, the keyboard and the bar together would leave no room for the field being edited.
const MIN_HEIGHT_WITH_KEYBOARD = 640;

/** The now-showing strip. It is mounted once, below the navigator and the drawer. */
export function ProjectionBar(): ReactElement | null {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  useAnnouncement(useProjectionSummary().accessibilityLabel);
  if (isKeyboardVisible && height < MIN_HEIGHT_WITH_KEYBOARD) return null;

  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH;
  const padding = {
    paddingLeft: insets.left + spacing.lg,
    paddingRight: insets.right + spacing.lg,
    paddingTop: isSingleRow || isKeyboardVisible ? spacing.sm : 0,
    paddingBottom: isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.md),
  };
  return (
    <View style={[styles.bar, isSingleRow && styles.singleRow, padding]}>
      {(isSingleRow || !isKeyboardVisible) && (
        <View style={isSingleRow && commonStyles.fill}>
          <LiveItemLine />
        </View>
      )}
      <View style={isSingleRow && styles.singleRowControls}>
        <ProjectionControls />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.panelOutline,
    backgroundColor: colors.panelBackground,
  },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  singleRowControls: { width: '48%', maxWidth: 460 },
});
