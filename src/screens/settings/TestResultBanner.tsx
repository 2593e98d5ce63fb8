import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { MessageBanner } from '../../components/MessageBanner';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ConnectionTestResult } from '../../services/discovery/testConnection';

interface TestResultBannerProps {
  /** Null while the test runs. */
  result: ConnectionTestResult | null;
  onUsePort: (port: number) => void;
}

function AnnouncedBanner(props: ComponentProps<typeof MessageBanner>): ReactElement {
  useAnnouncement([props.title, props.detail].filter(Boolean).join('. '));
  return <MessageBanner {...props} />;
}

export function TestResultBanner({ result, onUsePort }: TestResultBannerProps): ReactElement {
  const { t } = useTranslation();
  if (!result)
    return <AnnouncedBanner tone="neutral" icon="timer-sand" title={t('settings.testing')} />;
  if (result.identity) {
    const { name, version } = result.identity;
    return (
      <AnnouncedBanner
        tone="success"
        icon="check-circle"
        title={name}
        detail={t('settings.version', { version })}
      />
    );
  }
  const port = result.suggestedPort;
  if (port === null) {
    return (
      <AnnouncedBanner
        tone="error"
        icon="alert-circle"
        title={t('settings.testFailed')}
        detail={t(`failure.${result.failure}`)}
      />
    );
  }
  return (
    <AnnouncedBanner
      tone="warning"
      icon="swap-horizontal"
      title={t('settings.otherPortFound', { port })}
    >
      <ActionButton label={t('settings.useOtherPort', { port })} onPress={() => onUsePort(port)} />
    </AnnouncedBanner>
  );
}
