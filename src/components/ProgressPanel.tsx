import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { commonStyles, spacing } from '../theme/layout';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

interface ProgressPanelProps {
  title: string;
  detail?: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ProgressPanel({
  title,
  detail,
  fraction,
  onCancel,
}: ProgressPanelProps): ReactElement {
  const { t } = useTranslation();
  const percentage = Math.round(fraction * 100);
  return (
    <View style={[commonStyles.panel, styles.panel]}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={commonStyles.fill}
      >
        <AppText variant="label">{title}</AppText>
        {detail !== undefined && <AppText variant="secondary">{detail}</AppText>}
        <View style={styles.track}>
          <View style={[styles.completed, { width: `${percentage}%` }]} />
        </View>
      </View>
      <ActionButton label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, padding: spacing.md },
  track: {
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: colors.controlOutline,
  },
  completed: { height: '100%', backgroundColor: colors.primaryForeground },
});
