import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProjectionStore } from '../../hooks/stores';
import { useIsAvailable } from '../../hooks/useConnection';
import { useStep } from '../../hooks/useStep';
import { useIsWindowNarrow } from '../../hooks/useWindowSize';
import { commonStyles, spacing } from '../../theme/layout';
import { ActionButton } from '../ActionButton';

/** The widths are fixed shares, so no button moves when the live item changes. */
export function ProjectionControls(): ReactElement {
  const { t } = useTranslation();
  const canControlScreen = useIsAvailable('canControlScreen');
  const clearScreen = useProjectionStore((store) => store.clearScreen);
  const isClearing = useProjectionStore((store) => store.pendingCommand?.type === 'clearScreen');
  return (
    <View style={commonStyles.buttonRow}>
      <ActionButton
        label={t('projection.clearScreen')}
        icon="monitor-off"
        isBusy={isClearing}
        onPress={canControlScreen ? () => void clearScreen() : undefined}
        style={styles.clear}
      />
      <ActionButton
        label={t('projection.previous')}
        icon="chevron-left"
        isLabelHidden
        onPress={useStep(-1)}
        style={styles.previous}
      />
      <ActionButton
        label={t('projection.next')}
        variant="primary"
        trailingIcon={useIsWindowNarrow() ? undefined : 'chevron-right'}
        onPress={useStep(1)}
        style={styles.next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin keeps a thumb that aims for Previous away from Clear screen.
  clear: { flex: 14, marginRight: spacing.xs, paddingHorizontal: 6 },
  previous: { flex: 5 },
  next: { flex: 11, paddingHorizontal: 6 },
});
