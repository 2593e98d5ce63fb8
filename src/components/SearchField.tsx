import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { colors } from '../theme/colors';
import { commonStyles, radii, sizes } from '../theme/layout';
import { maxFontScale, typography } from '../theme/typography';
import { IconButton } from './IconButton';

// No title or reference is longer, and the limit keeps a pasted page from reaching the search.
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isActive = isFocused || props.value !== '';
  return (
    <Searchbar
      {...props}
      role="searchbox"
      accessibilityLabel={props.placeholder}
      searchAccessibilityLabel={t('common.search')}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      maxFontSizeMultiplier={maxFontScale.bar}
      placeholderTextColor={colors.placeholderForeground}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      // Paper's own clear button is smaller than a touch target.
      right={() => (
        <View>
          {props.value !== '' && (
            <IconButton
              icon="close"
              label={t('common.clearSearch')}
              onPress={() => props.onChangeText('')}
            />
          )}
        </View>
      )}
      style={[commonStyles.panel, styles.field, isActive && styles.activeField]}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    height: sizes.touchTarget + 2,
    borderRadius: radii.control,
    borderColor: colors.controlOutline,
  },
  activeField: { borderColor: colors.inputOutline },
  input: {
    minHeight: sizes.touchTarget,
    color: colors.primaryForeground,
    fontSize: typography.body.fontSize,
  },
});
