import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemState } from '../hooks/useLiveItem';
import { colors } from '../theme/colors';
import { commonStyles, sizes, spacing } from '../theme/layout';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { describeItem, StateBadge } from './StateBadge';
import { TapTarget, type TapTargetProps } from './TapTarget';

interface RowTextProps {
  title: string;
  detail?: string;
  isMuted?: boolean;
}

export function RowText({ title, detail, isMuted }: RowTextProps): ReactElement {
  return (
    <View style={commonStyles.fill}>
      <AppText
        variant="bodyStrong"
        color={isMuted ? 'secondaryForeground' : undefined}
        numberOfLines={2}
        style={styles.text}
      >
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="secondary" numberOfLines={2} style={styles.text}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

interface ListRowProps extends RowTextProps, Partial<Omit<TapTargetProps, 'children' | 'style'>> {
  leading: ReactNode;
  state?: ItemState;
  trailingIcon?: IconName | null;
  /** A control beside the row. It replaces the trailing icon. */
  action?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const {
    title,
    detail,
    leading,
    state = 'idle',
    trailingIcon = 'chevron-right',
    action,
    ...targetProps
  } = props;
  return (
    <View style={[commonStyles.row, styles.row]}>
      <TapTarget
        accessibilityLabel={describeItem(t, [title, detail], state)}
        onPress={undefined}
        {...targetProps}
        style={styles.target}
      >
        {leading}
        <RowText title={title} detail={detail} />
        <StateBadge state={state} />
        {state === 'idle' && !action && trailingIcon && <Icon name={trailingIcon} />}
      </TapTarget>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderColor: colors.panelOutline },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row - 1,
    paddingVertical: spacing.sm,
  },
  // Right-to-left titles keep the list's left edge.
  text: { textAlign: 'left' },
});
