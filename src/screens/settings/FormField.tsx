import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme/colors';
import { commonStyles, radii } from '../../theme/layout';
import { maxFontScale, typography } from '../../theme/typography';

interface FormFieldProps extends Omit<TextInputProps, 'style' | 'onBlur' | 'onFocus'> {
  label: string;
  isInvalid: boolean;
  onFocus: () => void;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The input fills the whole box, under the label, so that a tap anywhere focuses it. */
export function FormField({
  label,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: FormFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        commonStyles.panel,
        styles.field,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
    >
      <TextInput
        accessibilityLabel={label}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        keyboardAppearance="dark"
        returnKeyType="done"
        selectionColor={colors.bibleTint}
        maxFontSizeMultiplier={maxFontScale.bar}
        {...inputProps}
        onFocus={handleFocus}
        onBlur={handleBlur}
        style={styles.input}
      />
      <View aria-hidden style={styles.label}>
        <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={maxFontScale.bar}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="secondary" color="projectionIndicator" role="alert">
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radii.control, borderColor: colors.inputOutline },
  focused: { borderColor: colors.primaryForeground },
  invalid: { borderColor: colors.projectionIndicator },
  label: { position: 'absolute', top: 7, left: 14, right: 4, pointerEvents: 'none' },
  input: {
    minHeight: 60,
    paddingTop: 26,
    paddingBottom: 8,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    color: colors.primaryForeground,
    fontFamily: typography.description.fontFamily,
    fontSize: 17,
  },
});
