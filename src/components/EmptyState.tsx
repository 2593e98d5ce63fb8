import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonStyles, sizes, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  title?: string;
  hint?: string;
  /** What the user can do next. */
  children?: ReactNode;
  footer?: ReactNode;
}

/** Draws every empty, error and offline state. */
export function EmptyState({ icon, title, hint, children, footer }: EmptyStateProps): ReactElement {
  const isIconVisible = useWindowDimensions().height >= sizes.landscapePhoneHeight;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {isIconVisible && (
        <View style={[commonStyles.panel, commonStyles.centered, styles.iconTile]}>
          <Icon name={icon} size={36} />
        </View>
      )}
      {title !== undefined && (
        <AppText variant="subtitle" role="heading" style={styles.text}>
          {title}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="description" style={styles.text}>
          {hint}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  iconTile: { width: 80, height: 80, borderRadius: 24, marginBottom: spacing.md },
  text: { maxWidth: 320, textAlign: 'center' },
  actions: { maxWidth: '100%', minWidth: 140, gap: spacing.sm, marginTop: spacing.md },
});
