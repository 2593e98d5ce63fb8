import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStatusStore } from '../../hooks/stores';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsOffline, useIsOnline } from '../../hooks/useConnection';
import { useItemPosition } from '../../hooks/useItemPosition';
import { useLiveItem } from '../../hooks/useLiveItem';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useProjectItem } from '../../hooks/useProjectItem';
import { commonStyles, radii, sizes, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import type { LiveItem } from '../../types/projection';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { StateBadge } from '../StateBadge';
import { TapTarget } from '../TapTarget';

const LINE_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScale.bar };

function LiveLine({ liveItem }: { liveItem: LiveItem }): ReactElement {
  const { t } = useTranslation();
  const openItem = useOpenItem();
  const itemRef = liveItem.kind === 'unsupported' ? null : liveItem;
  const position = useItemPosition(itemRef);
  const typeName =
    liveItem.kind === 'unsupported'
      ? t(`schedule.unsupportedType.${liveItem.unsupportedType}`)
      : '';
  const title = liveItem.title || typeName;
  const detail = liveItem.title ? position || typeName : '';
  const label = t('projection.nowShowing', { title: [title, detail].filter(Boolean).join(', ') });
  useAnnouncement(label);

  return (
    <TapTarget
      accessibilityLabel={label}
      onPress={itemRef ? () => openItem(itemRef) : undefined}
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
      {itemRef && <Icon name="chevron-up" size={20} />}
    </TapTarget>
  );
}

function IdleLine(props: { icon: IconName; message: string; children?: ReactNode }): ReactElement {
  useAnnouncement(props.message);
  return (
    <View style={[commonStyles.row, styles.line]}>
      <Icon name={props.icon} size={18} />
      <AppText variant="secondary" {...LINE_TEXT_PROPS} style={commonStyles.fill}>
        {props.message}
      </AppText>
      {props.children}
    </View>
  );
}

export function LiveItemLine(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOffline = useIsOffline();
  const liveItem = useLiveItem();
  const restoreItem = useProjectItem(useStatusStore((store) => store.clearedItem));

  if (liveItem) return <LiveLine liveItem={liveItem} />;
  if (!isOnline) {
    const message = t(isOffline ? 'connection.notConnected' : 'connection.connecting');
    return <IdleLine icon="monitor-off" message={message} />;
  }
  return (
    <IdleLine icon="monitor" message={t('projection.nothingOnScreen')}>
      {restoreItem && (
        <ActionButton
          label={t('projection.restore')}
          variant="plain"
          icon="restore"
          onPress={restoreItem}
          style={styles.restore}
        />
      )}
    </IdleLine>
  );
}

const styles = StyleSheet.create({
  line: { height: sizes.touchTarget, borderRadius: radii.badge },
  // The position moves under a long title, inside the line's fixed height.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  restore: { paddingHorizontal: spacing.xs },
  text: { maxWidth: '100%' },
});
