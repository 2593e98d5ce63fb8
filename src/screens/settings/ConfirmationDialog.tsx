import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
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
  // The keyboard would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={props.onCancel}
    >
      <View style={[commonStyles.centered, styles.scrim]}>
        <ScrollView
          role="alertdialog"
          style={[commonStyles.panel, styles.dialog]}
          contentContainerStyle={styles.content}
        >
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
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, padding: spacing.xl, backgroundColor: colors.scrim },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 400, borderColor: colors.controlOutline },
  content: { gap: spacing.sm, padding: 20 },
  buttons: { marginTop: spacing.md },
});
