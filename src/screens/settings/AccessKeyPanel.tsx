import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RowText } from '../../components/RowText';
import { TapTarget } from '../../components/TapTarget';
import { commonStyles, radii, spacing } from '../../theme/layout';
import { FieldError, FormField } from './FormField';
import type { ConnectionForm } from './useConnectionForm';
import type { FieldGroupProps } from './useFormScroll';

// Latin letters and digits, which the keyboard does not add to its dictionary.
const KEY_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';

interface AccessKeyPanelProps extends FieldGroupProps {
  form: ConnectionForm;
  /** The desktop asked for a key, which opens the panel. */
  isRequired: boolean;
}

export function AccessKeyPanel({
  form,
  isRequired,
  onLayout,
  onFocus,
}: AccessKeyPanelProps): ReactElement {
  const { t } = useTranslation();
  const isInvalid = form.invalidFields.includes('apiKey');
  const shouldExpand = isRequired || isInvalid;
  const [isOpen, setIsOpen] = useState(false);
  if (shouldExpand && !isOpen) setIsOpen(true);

  const summary = t(form.fields.apiKey ? 'settings.accessKeyEntered' : 'settings.accessKeySummary');
  return (
    <View onLayout={onLayout} style={commonStyles.panel}>
      <TapTarget
        accessibilityLabel={`${t('settings.accessKey')}, ${summary}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={[commonStyles.row, styles.toggle]}
      >
        <RowText title={t('settings.accessKey')} detail={summary} />
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </TapTarget>
      {isOpen && (
        <View style={styles.body}>
          <FormField
            label={t('settings.accessKey')}
            value={form.fields.apiKey}
            onChangeText={(text) => form.editField('apiKey', text)}
            keyboardType={KEY_KEYBOARD_TYPE}
            onFocus={onFocus}
            isInvalid={isInvalid}
          />
          {isInvalid && <FieldError message={t('settings.invalidKey')} />}
          <AppText variant="secondary">{t('settings.accessKeyHint')}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { padding: 14, borderRadius: radii.panel },
  body: { gap: spacing.sm, padding: 14, paddingTop: 0 },
});
