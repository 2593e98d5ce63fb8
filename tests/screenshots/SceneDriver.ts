import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';
import type { MockDesktopServer } from '../../dev/desktop/MockDesktopServer';
import type { MockDesktopOptions, Protocol } from '../../dev/desktop/options';
import { resources } from '../../src/i18n/resources';
import type { CameraPermission } from '../../src/services/device/DeviceServices';

/** One screen in one state. */
export interface Scene {
  name: string;
  /** Default: `companion`. */
  protocol?: Protocol;
  desktopOptions?: MockDesktopOptions;
  cameraPermission?: CameraPermission;
  /** Starts on the first-run screen; resolves when the state is on screen. */
  arrange: (app: SceneDriver) => Promise<unknown>;
}

function createPrefixPattern(text: string) {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** Operates the app by its labels, in any of its languages. */
export class SceneDriver {
  readonly t: TFunction;

  constructor(
    readonly page: Page,
    readonly desktop: MockDesktopServer,
    private readonly protocol: Protocol,
    language: string,
  ) {
    const i18n = createInstance();
    void i18n.init({
      resources,
      lng: language,
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    this.t = i18n.t;
  }

  /** Finds the button whose label is `label`, or begins with it and a comma. */
  getButton(label: string) {
    // A wide window keeps the schedule open, and its rows have the same titles.
    const outsideSchedule = this.page.locator('button:not([data-testid="schedule-row"] *)');
    return this.page
      .getByRole('button', { name: createPrefixPattern(label) })
      .and(outsideSchedule)
      .first();
  }

  async tap(...labels: string[]) {
    for (const label of labels) await this.getButton(label).click();
  }

  async search(text: string) {
    await this.page.getByRole('searchbox').fill(text);
  }

  async waitForText(text: string) {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  async enterHost(host = `${this.desktop.getHost()}:${this.desktop.getPort(this.protocol)}`) {
    await this.page.getByLabel(this.t('settings.host'), { exact: true }).fill(host);
  }

  /** Saves the address, then taps each label in turn. */
  async connect(...labels: string[]) {
    await this.enterHost();
    await this.tap(this.t('settings.save'));
    await this.waitForText(this.t('connection.connectedTo', { name: '' }));
    await this.tap(...labels);
  }

  /** Where the window is wide, the schedule is already open. */
  async openSchedule() {
    const button = this.getButton(this.t('schedule.open'));
    if (await button.isVisible()) await button.click();
    await this.getButton(this.t('schedule.refresh')).waitFor();
  }

  async goOffline() {
    await this.desktop.stop();
    await this.waitForText(this.t('connection.offlineTitle'));
  }

  async waitForLiveItem(title: string) {
    await this.getButton(this.t('projection.nowShowing', { title })).waitFor();
  }
}
