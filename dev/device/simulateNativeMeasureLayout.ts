import { UIManager, type MeasureLayoutOnSuccessCallback } from 'react-native';

function getLayoutOrigin(element: HTMLElement): { x: number; y: number } {
  const parent = element.offsetParent;
  if (!(parent instanceof HTMLElement)) return { x: element.offsetLeft, y: element.offsetTop };
  const { x, y } = getLayoutOrigin(parent);
  return {
    x: x + parent.clientLeft + element.offsetLeft,
    y: y + parent.clientTop + element.offsetTop,
  };
}

function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFail: unknown,
  onSuccess: MeasureLayoutOnSuccessCallback,
): void {
  if (!element.isConnected) return;
  const origin = getLayoutOrigin(element);
  const ancestorOrigin = getLayoutOrigin(ancestor);
  onSuccess(
    origin.x - ancestorOrigin.x,
    origin.y - ancestorOrigin.y,
    element.offsetWidth,
    element.offsetHeight,
  );
}

/**
 * A phone's `measureLayout` ignores scroll offsets and react-native-web's subtracts them, which
 * makes a drag in a scrolled schedule end at the wrong index.
 */
export function simulateNativeMeasureLayout(): void {
  Object.assign(UIManager, { measureLayout });
}
