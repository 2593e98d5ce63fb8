import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { ConfirmationDialog } from './ConfirmationDialog';

/** Asks before a back gesture or button drops an address that is not saved. */
export function DiscardGuard({ hasUnsavedText }: { hasUnsavedText: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedText, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmationDialog
      title={t('settings.discardTitle')}
      message={t('settings.discardHint')}
      confirmLabel={t('settings.discard')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  );
}
