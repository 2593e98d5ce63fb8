import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { spacing } from '../theme/layout';
import { AppText } from './AppText';

interface GroupHeadingProps {
  title: string;
  detail?: string;
}

export function GroupHeading({ title, detail }: GroupHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText variant="heading" role="heading" numberOfLines={2} style={styles.text}>
        {title}
      </AppText>
      <View style={styles.rule} />
      {detail !== undefined && (
        <AppText variant="secondary" numberOfLines={1} style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.panelOutline },
});
