import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { commonStyles, sizes } from '../../theme/layout';

interface DragHandleProps {
  /** Undefined disables the handle. */
  onStartDrag: (() => void) | undefined;
}

/** Hidden from screen readers, which use the row's Move up and Move down actions. */
export function DragHandle({ onStartDrag }: DragHandleProps): ReactElement {
  return (
    <Pressable
      aria-hidden
      testID="drag-handle"
      disabled={!onStartDrag}
      onPressIn={onStartDrag}
      style={[commonStyles.centered, styles.handle]}
    >
      <Icon
        name="drag-horizontal-variant"
        color={onStartDrag ? 'secondaryForeground' : 'disabledForeground'}
      />
    </Pressable>
  );
}

// `touchAction` makes a touch that starts on the handle drag the row instead of scrolling the list.
const handleStyle = {
  width: sizes.touchTarget,
  alignSelf: 'stretch',
  touchAction: 'none',
} as const;

const styles = StyleSheet.create({ handle: handleStyle });
