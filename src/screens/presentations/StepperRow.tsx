import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWindowNarrow } from '../../hooks/useWindowSize';
import { commonStyles } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';

interface StepperRowProps {
  position: string;
  onPrevious: (() => void) | undefined;
  onNext: (() => void) | undefined;
}

/** Previous and Next buttons with the current position between them. */
export function StepperRow(props: StepperRowProps): ReactElement {
  const { t } = useTranslation();
  const isLabelHidden = useIsWindowNarrow();
  return (
    <View style={commonStyles.row}>
      <ActionButton
        label={t('projection.previous')}
        accessibilityLabel={t('presentations.previousSlide')}
        icon="chevron-left"
        isLabelHidden={isLabelHidden}
        onPress={props.onPrevious}
        style={commonStyles.rowButton}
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
        accessibilityLabel={t('presentations.nextSlide')}
        trailingIcon="chevron-right"
        isLabelHidden={isLabelHidden}
        onPress={props.onNext}
        style={commonStyles.rowButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  position: { width: 92, textAlign: 'center' },
});
