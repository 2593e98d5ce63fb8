import { test as baseTest, expect } from '@playwright/test';

import { MockDesktopServer } from '../../../dev/desktop/MockDesktopServer';
import type { MockDesktopOptions } from '../../../dev/desktop/options';
import { CAMERA_PERMISSION_KEY } from '../../../dev/device/cameraPermission';
import type { CameraPermission } from '../../../src/services/device/DeviceServices';

interface Fixtures {
  /** An option for `test.use`. */
  desktopOptions: MockDesktopOptions;
  /** An option for `test.use`: the permission at the first page load. */
  cameraPermission: CameraPermission;
  /** A running desktop of the test's own, on free ports. */
  desktop: MockDesktopServer;
}

function isLocalUrl(url: string): boolean {
  const { protocol, hostname } = new URL(url);
  const isLoopback = hostname === 'localhost' || /^127(\.\d+){3}$/.test(hostname);
  return isLoopback || protocol === 'data:' || protocol === 'blob:';
}

/** Every test fails on an uncaught page error or a request to a host outside 127.0.0.0/8. */
export const test = baseTest.extend<Fixtures>({
  desktopOptions: [{}, { option: true }],
  cameraPermission: ['undetermined', { option: true }],

  desktop: async ({ desktopOptions }, runTest) => {
    const desktop = new MockDesktopServer(desktopOptions);
    await desktop.start();
    await runTest(desktop);
    await desktop.stop();
  },

  page: async ({ page, cameraPermission }, runTest) => {
    const requestedUrls: string[] = [];
    const pageErrors: Error[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    page.on('websocket', (socket) => requestedUrls.push(socket.url()));
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript(
      ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      { key: CAMERA_PERMISSION_KEY, value: cameraPermission },
    );

    await runTest(page);

    const externalUrls = requestedUrls.filter((url) => !isLocalUrl(url));
    expect(externalUrls, 'requests outside 127.0.0.0/8').toEqual([]);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export { expect };
