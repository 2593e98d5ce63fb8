import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

// Longer than the double-tap interval of both platforms.
const GUARD_DURATION_MS = 350;

interface DoubleTapGuardProps extends ViewProps {
  /** Changes whenever other controls move under the thumb. */
  contentKey: string | number | boolean;
}

/**
 * Takes every touch for a moment after it mounts and after `contentKey` changes, so that the second
 * half of a double tap cannot reach a command that was not there for the first.
 */
export function DoubleTapGuard({ contentKey, ...viewProps }: DoubleTapGuardProps): ReactElement {
  const changedAtRef = useRef(0);
  useLayoutEffect(() => {
    changedAtRef.current = performance.now();
  }, [contentKey]);
  return (
    <View
      {...viewProps}
      onStartShouldSetResponderCapture={() =>
        performance.now() - changedAtRef.current < GUARD_DURATION_MS
      }
    />
  );
}
