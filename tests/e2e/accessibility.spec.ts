import { defineSceneTests, SCENES } from '../screenshots/defineSceneTests';
import { expect, test } from './support/fixtures';

/** Runs in the page. Names each control that has no label, is under 48 dp or cannot be reached. */
function findControlFaults() {
  const MIN_TARGET_SIZE = 47.5;
  const openLayer =
    document.querySelector('[role="alertdialog"]') ??
    document.querySelector('[data-testid="schedule-drawer"]:not([aria-hidden="true"])');
  const controls = [
    ...(openLayer ?? document).querySelectorAll('button, input, [role="tab"], [role="radio"]'),
  ]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
    // Paper draws the search field's magnifier as a disabled button.
    .filter((control) => control.getAttribute('data-testid') !== 'search-bar-icon');

  function isReachable(control: Element) {
    control.scrollIntoView({ block: 'center', inline: 'center' });
    const { left, top, width, height } = control.getBoundingClientRect();
    const target = document.elementFromPoint(left + width / 2, top + height / 2);
    // A disabled control takes no pointer events, so the hit lands on its parent.
    return (
      control.contains(target) || (control.hasAttribute('disabled') && !!target?.contains(control))
    );
  }

  const faults = controls.flatMap((control) => {
    const label = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    if (!label) return `no label: ${control.outerHTML.slice(0, 80)}`;
    if (Math.min(width, height) < MIN_TARGET_SIZE) return `${width}x${height}: ${label}`;
    return isReachable(control) ? [] : `unreachable: ${label}`;
  });
  return controls.length > 0 ? faults : ['no controls'];
}

test.use({ viewport: { width: 320, height: 568 } });

defineSceneTests(
  { scenes: SCENES, fontScale: 2 },
  (scene) =>
    `${scene.name}: at 320 dp and 200% text, every control is labelled, 48 dp and reachable`,
  (page) => expect.poll(() => page.evaluate(findControlFaults)).toEqual([]),
);
