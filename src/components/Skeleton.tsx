import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { commonStyles, radii, sizes, spacing } from '../theme/layout';

export type SkeletonShape = 'rows' | 'grid' | 'text';

const LINE_WIDTHS = ['72%', '54%', '80%', '62%', '48%', '76%', '58%', '68%', '52%'] as const;

export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[commonStyles.listContent, styles.container, shape === 'grid' && styles.grid]}
    >
      {LINE_WIDTHS.map((width) =>
        shape === 'grid' ? (
          <View key={width} style={styles.cell} />
        ) : (
          <View key={width} style={styles.row}>
            {shape === 'rows' && <View style={styles.tile} />}
            <View style={styles.lines}>
              <View style={[styles.line, { width: shape === 'rows' ? width : '100%' }]} />
              <View style={[styles.line, { width: shape === 'rows' ? '30%' : width }]} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start', gap: spacing.sm },
  cell: {
    flexBasis: '30%',
    flexGrow: 1,
    height: 104,
    borderRadius: radii.control,
    backgroundColor: colors.panelBackground,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, height: sizes.row },
  tile: {
    width: 48,
    height: 40,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: 6, backgroundColor: colors.controlBackground },
});
