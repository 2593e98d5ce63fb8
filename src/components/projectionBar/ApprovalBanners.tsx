import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStatusStore } from '../../hooks/stores';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { commonStyles, spacing } from '../../theme/layout';
import type { PendingApproval } from '../../types/status';
import { MessageBanner } from '../MessageBanner';

function ApprovalBanner({ action, title, isSuperseded }: PendingApproval): ReactElement {
  const { t } = useTranslation();
  const instruction = t(`approval.${isSuperseded ? 'superseded' : action}`, { title });
  useAnnouncement(`${t('approval.title')}. ${instruction}`);
  return (
    <MessageBanner
      tone="warning"
      icon="timer-sand"
      title={t('approval.title')}
      detail={instruction}
    />
  );
}

export function ApprovalBanners(): ReactElement | null {
  const approvals = useStatusStore((store) => store.approvals);
  if (approvals.length === 0) return null;
  return (
    <View style={[commonStyles.readableColumn, styles.banners]}>
      {approvals.map((approval) => (
        <ApprovalBanner key={approval.id} {...approval} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
