import { Dimensions } from 'react-native';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps?: { maxFontSizeMultiplier?: number };
}

/** react-native-web drops `maxFontSizeMultiplier`, so it is read from the element's React owner. */
function findMaxMultiplier(element: HTMLElement): number | undefined {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (fiberEntry?.[1] ?? null) as ReactFiber | null;
  for (let depth = 0; fiber && depth < 5; depth += 1, fiber = fiber.return) {
    const multiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (multiplier !== undefined) return multiplier;
  }
  return undefined;
}

function scaleNewText(fontScale: number): void {
  const selector = '[dir="auto"]:not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    element.dataset.scaled = '';
    const scale = Math.min(fontScale, findMaxMultiplier(element) ?? 1);
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** A browser has no text size setting, so the preview takes one from its URL: `?fontScale=2`. */
export function simulateFontScale(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale'));
  if (!(fontScale > 1)) return;
  Dimensions.get('window').fontScale = fontScale;
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
  const observer = new MutationObserver(() => scaleNewText(fontScale));
  observer.observe(document.body, { childList: true, subtree: true });
}
