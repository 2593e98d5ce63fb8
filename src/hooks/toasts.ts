import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../i18n';
import type { DeviceServices } from '../services/device/DeviceServices';
import type { Notice } from '../store/Notice';

const VISIBILITY_MS = { success: 2_500, error: 6_000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function presentNotice(notice: Notice, deviceServices: DeviceServices): void {
  deviceServices.playHaptic(notice.type === 'failed' ? 'failure' : 'confirmation');
  if (notice.type === 'failed') showToast('error', i18n.t(`failure.${notice.failure}`));
  if (notice.type === 'itemAdded') {
    showToast('success', i18n.t('schedule.added', { title: notice.title }));
  }
}
