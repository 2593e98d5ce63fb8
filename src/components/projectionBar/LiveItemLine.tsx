import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStatusStore } from '../../hooks/stores';
import { useIsOnline } from '../../hooks/useConnection';
import { useLiveItem } from '../../hooks/useLiveItem';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useProjectionSummary } from '../../hooks/useProjectionSummary';
import { useProjectItem } from '../../hooks/useProjectItem';
import { commonStyles, radii, sizes, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { StateBadge } from '../StateBadge';
import { TapTarget } from '../TapTarget';

const LINE_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.bar };

function IdleLine({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const restoreItem = useProjectItem(useStatusStore((store) => store.clearedItem));
  return (
    <View style={[commonStyles.row, styles.line]}>
      <Icon name={useIsOnline() ? 'monitor' : 'monitor-off'} size={18} />
      <AppText variant="secondary" {...LINE_TEXT_PROPS} style={commonStyles.fill}>
        {message}
      </AppText>
      {restoreItem && (
        <ActionButton
          label={t('projection.restore')}
          variant="plain"
          icon="restore"
          onPress={restoreItem}
          style={styles.restore}
        />
      )}
    </View>
  );
}

export function LiveItemLine(): ReactElement {
  const { title, detail, accessibilityLabel } = useProjectionSummary();
  const liveItem = useLiveItem();
  const openItem = useOpenItem();
  if (!liveItem) return <IdleLine message={title} />;

  const openLiveItem = liveItem.kind === 'unsupported' ? undefined : () => openItem(liveItem);
  return (
    <TapTarget
      accessibilityLabel={accessibilityLabel}
      onPress={openLiveItem}
      style={[commonStyles.row, styles.line]}
    >
      <StateBadge state="live" />
      <View style={styles.texts}>
        <AppText variant="label" {...LINE_TEXT_PROPS} style={styles.text}>
          {title}
        </AppText>
        {detail !== '' && (
          <AppText variant="secondary" {...LINE_TEXT_PROPS} style={styles.text}>
            {detail}
          </AppText>
        )}
      </View>
      {openLiveItem && <Icon name="chevron-up" size={20} />}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  line: { height: sizes.touchTarget, borderRadius: radii.badge },
  // The position wraps under a long title, inside the line's fixed height.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  text: { maxWidth: '100%' },
  restore: { paddingHorizontal: spacing.xs },
});
