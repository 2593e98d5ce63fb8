import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { MessageBanner } from '../../components/MessageBanner';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppEnvironment } from '../../hooks/appContexts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useOnAppActive } from '../../hooks/useOnAppActive';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import type { CameraPermission } from '../../services/device/DeviceServices';
import { CHURCH_PRESENTER_PORT } from '../../services/discovery/testConnection';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';
import { parseScannedCode } from '../../utils/connectionForm';

function Viewfinder(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const { deviceServices } = useAppEnvironment();
  const [isUnrelated, setIsUnrelated] = useState(false);
  // The camera reports the same code on every frame.
  const hasScannedRef = useRef(false);
  useAnnouncement(isUnrelated ? t('scan.unrelatedTitle') : null);

  function handleScan(text: string): void {
    if (hasScannedRef.current) return;
    const address = parseScannedCode(text);
    setIsUnrelated(!address);
    if (!address) return;
    hasScannedRef.current = true;
    deviceServices.playHaptic('confirmation');
    navigation.popTo('Settings', {
      address: { ...address, port: address.port ?? CHURCH_PRESENTER_PORT },
    });
  }

  return (
    <View style={[commonStyles.fill, commonStyles.scrollContent]}>
      <View style={[commonStyles.panel, styles.camera]}>
        <deviceServices.QrScanner onScan={handleScan} />
        <View style={[StyleSheet.absoluteFill, commonStyles.centered, styles.overlay]}>
          <View style={styles.target} />
        </View>
      </View>
      {isUnrelated ? (
        <MessageBanner
          tone="warning"
          icon="qrcode-remove"
          title={t('scan.unrelatedTitle')}
          detail={t('scan.unrelatedHint')}
        />
      ) : (
        <MessageBanner tone="neutral" icon="qrcode-scan" title={t('scan.hint')} />
      )}
    </View>
  );
}

export function ScanCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { deviceServices } = useAppEnvironment();
  const [permission, setPermission] = useState<CameraPermission>();

  useEffect(() => {
    void deviceServices.getCameraPermission().then(setPermission);
  }, [deviceServices]);
  useOnAppActive(() => void deviceServices.getCameraPermission().then(setPermission));

  return (
    <ScreenFrame header={<ScreenHeader title={t('scan.title')} />}>
      {permission === 'granted' && <Viewfinder />}
      {permission === 'undetermined' && (
        <EmptyState
          icon="camera-outline"
          title={t('scan.permissionTitle')}
          hint={t('scan.permissionHint')}
        >
          <ActionButton
            label={t('scan.allowCamera')}
            variant="primary"
            onPress={() => void deviceServices.requestCameraPermission().then(setPermission)}
          />
        </EmptyState>
      )}
      {permission === 'denied' && (
        <EmptyState
          icon="camera-off-outline"
          title={t('scan.deniedTitle')}
          hint={t('scan.deniedHint')}
        >
          <ActionButton
            label={t('localNetwork.openSettings')}
            variant="primary"
            onPress={() => void deviceServices.openSystemSettings()}
          />
        </EmptyState>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden' },
  overlay: { pointerEvents: 'none' },
  target: {
    height: '60%',
    maxHeight: 232,
    aspectRatio: 1,
    borderRadius: spacing.xl,
    borderWidth: 2,
    borderColor: colors.primaryForeground,
  },
});
