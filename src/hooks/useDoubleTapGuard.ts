import { useEffect, useState } from 'react';

// Longer than the double-tap interval of both platforms.
export const GUARD_DURATION_MS = 400;

interface DoubleTapGuard {
  isGuarding: boolean;
  startGuard: () => void;
}

/**
 * For a tap that puts another command under the thumb. The caller disables that command while
 * `isGuarding`, so that the second half of a double tap cannot change the projector.
 */
export function useDoubleTapGuard(): DoubleTapGuard {
  const [isGuarding, setIsGuarding] = useState(false);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setIsGuarding(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return { isGuarding, startGuard: () => setIsGuarding(true) };
}
