import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { i18n } from '../i18n';
import type { DeviceServices } from '../services/device/DeviceServices';
import type { Notice } from '../store/Notice';

// An error is at the bottom, because the offline banner often appears at the top together with it.
const TOAST_OPTIONS = {
  success: { position: 'top', visibilityTime: 2_500 },
  error: { position: 'bottom', visibilityTime: 6_000 },
} as const;

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, ...TOAST_OPTIONS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function presentNotice(notice: Notice, deviceServices: DeviceServices): void {
  deviceServices.playHaptic(notice.type === 'failed' ? 'failure' : 'confirmation');
  if (notice.type === 'failed') showToast('error', i18n.t(`failure.${notice.failure}`));
  if (notice.type === 'itemAdded') {
    showToast('success', i18n.t('schedule.added', { title: notice.title }));
  }
}
