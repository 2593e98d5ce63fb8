import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme/colors';
import { commonStyles, spacing } from '../../theme/layout';

interface ConfirmationDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmationDialog(props: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={props.onCancel}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={[commonStyles.panel, styles.dialog]}
      >
        <ScrollView role="alertdialog" contentContainerStyle={styles.content}>
          <AppText variant="title" role="heading">
            {props.title}
          </AppText>
          <AppText variant="description">{props.message}</AppText>
          <View style={[commonStyles.buttonRow, styles.buttons]}>
            <ActionButton
              label={t('common.cancel')}
              onPress={props.onCancel}
              style={commonStyles.rowButton}
            />
            <ActionButton
              label={props.confirmLabel}
              variant="destructive"
              onPress={props.onConfirm}
              style={commonStyles.rowButton}
            />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderColor: colors.controlOutline,
  },
  content: { gap: spacing.sm, padding: 20 },
  buttons: { marginTop: spacing.md },
});
