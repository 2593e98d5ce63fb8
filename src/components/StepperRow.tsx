import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useContentWidth } from '../hooks/useWindowLayout';
import { commonStyles } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';

const LABELLED_MIN_WIDTH = 360;

interface StepperRowProps {
  position: string;
  previousLabel: string;
  nextLabel: string;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** Previous and Next buttons with the current position between them. */
export function StepperRow(props: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const isLabelHidden = useContentWidth() < LABELLED_MIN_WIDTH;
  return (
    <View style={commonStyles.row}>
      <ActionButton
        label={t('projection.previous')}
        accessibilityLabel={props.previousLabel}
        icon="chevron-left"
        isLabelHidden={isLabelHidden}
        onPress={props.onPrevious}
        style={styles.button}
      />
      <AppText
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={maxFontScale.bar}
        style={styles.position}
      >
        {props.position}
      </AppText>
      <ActionButton
        label={t('projection.next')}
        accessibilityLabel={props.nextLabel}
        trailingIcon="chevron-right"
        isLabelHidden={isLabelHidden}
        onPress={props.onNext}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  position: { width: 92, textAlign: 'center' },
});
