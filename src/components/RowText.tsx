import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ItemState } from '../hooks/useLiveItem';
import { commonStyles } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { StateBadge } from './StateBadge';

export interface RowTextProps {
  title: string;
  detail?: string;
  /** A quotation between the title and the detail. */
  excerpt?: string;
  /** For a row that can go live. The badge shortens the one-line detail, so the height stays. */
  state?: ItemState;
  isMuted?: boolean;
}

export function RowText({ title, detail, excerpt, state, isMuted }: RowTextProps): ReactElement {
  return (
    <View style={commonStyles.fill}>
      <AppText
        variant="bodyStrong"
        color={isMuted ? 'secondaryForeground' : undefined}
        numberOfLines={2}
        style={styles.text}
      >
        {title}
      </AppText>
      {excerpt !== undefined && (
        <AppText
          variant="secondary"
          color="bodyForeground"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale.title}
          style={styles.text}
        >
          {excerpt}
        </AppText>
      )}
      {(!!detail || state) && (
        <View style={[commonStyles.row, styles.detailRow]}>
          <AppText
            variant="secondary"
            numberOfLines={state ? 1 : 3}
            maxFontSizeMultiplier={maxFontScale.title}
            style={[styles.text, styles.detail]}
          >
            {detail}
          </AppText>
          {state && <StateBadge state={state} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Right-to-left text keeps the list's left edge.
  text: { textAlign: 'left' },
  detailRow: { minHeight: 22 },
  detail: { flexShrink: 1 },
});
