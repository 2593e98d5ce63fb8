import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { commonStyles, sizes } from '../../theme/layout';

interface DragHandleProps {
  /** Undefined disables the handle. */
  onTouch: (() => void) | undefined;
}

/** Hidden from screen readers, which use the row's Move up and Move down actions. */
export function DragHandle({ onTouch }: DragHandleProps): ReactElement {
  return (
    <View
      aria-hidden
      testID="drag-handle"
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderGrant={onTouch}
      style={[commonStyles.centered, styles.handle]}
    >
      <Icon
        name="drag-horizontal-variant"
        color={onTouch ? 'secondaryForeground' : 'disabledForeground'}
      />
    </View>
  );
}

// `touchAction` keeps a browser from scrolling; on a phone the list's `dragHitSlop` does that.
const handleStyle = {
  width: sizes.touchTarget,
  alignSelf: 'stretch',
  touchAction: 'none',
} as const;

const styles = StyleSheet.create({ handle: handleStyle });
