import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { commonStyles, spacing } from '../theme/layout';
import { MessageBanner } from './MessageBanner';

function ToastContent({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible || text1 === undefined) return null;
  const isError = type === 'error';
  return (
    <View style={[commonStyles.readableColumn, styles.toast]}>
      <MessageBanner
        tone={isError ? 'error' : 'success'}
        icon={isError ? 'alert-circle' : 'check-circle'}
        title={text1}
      />
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = { success: ToastContent, error: ToastContent };

/** Covers the header, which holds no command. Taps pass through to the control under it. */
export function NoticeToast(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={useSafeAreaInsets().top + spacing.sm}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  toast: { paddingHorizontal: spacing.lg, pointerEvents: 'none' },
});
