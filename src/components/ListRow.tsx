import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../theme/colors';
import { commonStyles, sizes, spacing } from '../theme/layout';
import { Icon, type IconName } from './Icon';
import { RowText, type RowTextProps } from './RowText';
import { describeItem } from './itemState';
import { TapTarget, type TapTargetProps } from './TapTarget';

interface ListRowProps extends RowTextProps, Partial<Omit<TapTargetProps, 'children' | 'style'>> {
  leading: ReactNode;
  trailingIcon?: IconName;
  /** A control beside the row. It replaces the trailing icon. */
  action?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { t } = useTranslation();
  const {
    title,
    detail,
    leading,
    excerpt,
    state,
    trailingIcon = 'chevron-right',
    action,
    ...targetProps
  } = props;
  return (
    <View style={[commonStyles.row, styles.row]}>
      <TapTarget
        accessibilityLabel={describeItem(t, [title, detail], state ?? 'idle')}
        onPress={undefined}
        {...targetProps}
        style={styles.target}
      >
        {leading}
        <RowText title={title} detail={detail} excerpt={excerpt} state={state} />
        {!action && <Icon name={trailingIcon} />}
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
});
