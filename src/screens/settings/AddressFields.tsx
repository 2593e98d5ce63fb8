import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { GroupHeading } from '../../components/GroupHeading';
import { commonStyles, spacing } from '../../theme/layout';
import { FieldError, FormField } from './FormField';
import type { ConnectionForm } from './useConnectionForm';
import type { FieldGroupProps } from './useFormScroll';

// Both have digits, the dot and letters. Only iOS has the first.
const HOST_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'url';

export function AddressFields({
  form,
  onLayout,
  onFocus,
}: FieldGroupProps & { form: ConnectionForm }): ReactElement {
  const { t } = useTranslation();
  const isHostInvalid = form.invalidFields.includes('host');
  const isPortInvalid = form.invalidFields.includes('port');
  return (
    <View onLayout={onLayout}>
      <GroupHeading title={t('settings.typeAddress')} />
      <View style={styles.group}>
        <View style={commonStyles.buttonRow}>
          <FormField
            label={t('settings.host')}
            value={form.fields.host}
            onChangeText={(text) => form.editField('host', text)}
            onBlur={form.normalizeHost}
            keyboardType={HOST_KEYBOARD_TYPE}
            onFocus={onFocus}
            isInvalid={isHostInvalid}
            style={commonStyles.fill}
          />
          <FormField
            label={t('settings.port')}
            value={form.fields.port}
            onChangeText={(text) => form.editField('port', text)}
            keyboardType="number-pad"
            onFocus={onFocus}
            isInvalid={isPortInvalid}
            style={styles.port}
          />
        </View>
        {isHostInvalid && <FieldError message={t('settings.invalidHost')} />}
        {isPortInvalid && <FieldError message={t('settings.invalidPort')} />}
        <AppText variant="secondary">{t('settings.addressHint')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm }, port: { width: 104 } });
