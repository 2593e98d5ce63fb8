import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { commonStyles, radii, spacing } from '../theme/layout';
import { MessageBanner } from './MessageBanner';
import { TapTarget } from './TapTarget';

/** Covers the header, which holds no command, and lets taps through. */
function SuccessToast({ text1 = '', isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <View style={[commonStyles.readableColumn, styles.toast, styles.passive]}>
      <MessageBanner tone="success" icon="check-circle" title={text1} />
    </View>
  );
}

/** Covers content, so it takes taps: one that is meant to dismiss it must not project anything. */
function ErrorToast({
  text1 = '',
  isVisible,
  hide,
}: ToastConfigParams<unknown>): ReactElement | null {
  const { t } = useTranslation();
  if (!isVisible) return null;
  return (
    <View style={[commonStyles.readableColumn, styles.toast]}>
      <TapTarget
        accessibilityLabel={text1}
        accessibilityHint={t('common.close')}
        onPress={() => hide()}
        style={styles.target}
      >
        <MessageBanner tone="error" icon="alert-circle" title={text1} />
      </TapTarget>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <SuccessToast {...params} />,
  error: (params) => <ErrorToast {...params} />,
};

export function NoticeToast(): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer]}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={useSafeAreaInsets().top + spacing.sm}
        bottomOffset={spacing.sm}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none', overflow: 'hidden' },
  toast: { paddingHorizontal: spacing.lg },
  passive: { pointerEvents: 'none' },
  target: { borderRadius: radii.panel },
});
