import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { TEST_API_KEY } from '../../../dev/fixtures/testApiKey';
import { setAppState } from '../../support/appState';
import { createMockDeviceServices } from '../../support/createMockDeviceServices';
import { EMPTY_LIBRARY, launchApp, startDesktop } from '../../support/launchApp';
import { findButton, tap, typeInField } from '../../support/userActions';
import { getAddressFields, typeAddress } from './support';

const HOST_ERROR = /four numbers from 0 to 255/;

function createQrLink(desktop) {
  const query = `host=${desktop.getHost()}&port=${desktop.getPort('companion')}`;
  return `churchpresenter://connect?${query}&apikey=${TEST_API_KEY}`;
}

async function launchScanner(deviceState) {
  const device = launchApp({ device: createMockDeviceServices(deviceState) });
  await tap('Scan code');
  return device;
}

function findScrollView(element) {
  return !element || element.type === ScrollView ? element : findScrollView(element.parent);
}

describe('typing an address', () => {
  test('a pasted URL fills both fields', async () => {
    launchApp();

    await typeInField('Host', ' http://127.0.0.5:8765/ ');

    expect(getAddressFields()).toEqual(['127.0.0.5', '8765']);
  });

  test('commas and a port that are typed key by key are tidied on leaving the field', async () => {
    launchApp();
    const text = '127,0,0,5:8765';
    for (let length = 1; length <= text.length; length++) {
      await typeInField('Host', text.slice(0, length));
    }
    expect(getAddressFields()).toEqual([text, '8080']);

    fireEvent(screen.getByLabelText('Host'), 'blur');

    expect(getAddressFields()).toEqual(['127.0.0.5', '8765']);
  });

  test('text that is no host gets the field error and stays in the field', async () => {
    launchApp();

    for (const text of ['high dynamic range', '1.2.3', '']) {
      await typeInField('Host', text);
      expect(screen.queryByText(HOST_ERROR)).not.toBeOnTheScreen();
      await tap('Test connection');
      expect(screen.getByText(HOST_ERROR)).toBeOnTheScreen();
      expect(getAddressFields()).toEqual([text, '8080']);
    }
  });

  test('a port out of range blocks Save with its own error', async () => {
    launchApp();
    await typeInField('Host', '127.0.0.5');
    await typeInField('Port', '65536');

    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a port from 1 to 65535.');
  });

  test('each field has its keyboard, without autocorrection', async () => {
    launchApp();
    await tap(/^Access key/);

    const fields = ['Host', 'Port', 'Access key'].map((label) => screen.getByLabelText(label));

    const literalInput = { autoCorrect: false, autoCapitalize: 'none' };
    expect(fields.map(({ props }) => props)).toMatchObject([
      { ...literalInput, keyboardType: 'numbers-and-punctuation' },
      { ...literalInput, keyboardType: 'number-pad' },
      { ...literalInput, keyboardType: 'ascii-capable' },
    ]);
  });

  test('Save and the other buttons work while the keyboard is open', async () => {
    launchApp();

    const hostField = await screen.findByLabelText('Host');

    expect(findScrollView(hostField).props.keyboardShouldPersistTaps).toBe('handled');
    expect(findScrollView(await findButton('Save'))).toBeNull();
  });
});

describe('Test connection', () => {
  test('a missing key opens the key field, and the right key then connects', async () => {
    const desktop = await startDesktop({ ...EMPTY_LIBRARY, apiKey: TEST_API_KEY });
    launchApp();
    await typeAddress(desktop, 'companion');
    await tap('Test connection');
    await screen.findByText(/^The access key is missing or wrong/);

    await typeInField('Access key', ` ${TEST_API_KEY}\n`);
    await tap('Save');

    expect(await screen.findByText('Connected to ChurchPresenter')).toBeOnTheScreen();
  });

  test('an address that answers with a web page is no presentation program', async () => {
    const desktop = await startDesktop(EMPTY_LIBRARY);
    desktop.faults.add({ type: 'loginPage' });
    launchApp();
    await typeAddress(desktop, 'revision');

    await tap('Test connection');

    expect(await screen.findByText(/isn’t a presentation program/)).toBeOnTheScreen();
  });

  test('a blocked phone is told so instead of passing the test', async () => {
    const desktop = await startDesktop(EMPTY_LIBRARY);
    desktop.access.setBlocked(true);
    launchApp();
    await typeAddress(desktop, 'companion');

    await tap('Test connection');

    expect(await screen.findByText(/^(This phone is blocked|Version )/)).toHaveTextContent(
      /blocked/,
    );
  });

  test('a result does not outlive an edit of the address', async () => {
    const desktop = await startDesktop(EMPTY_LIBRARY);
    launchApp();
    await typeAddress(desktop, 'revision');
    await tap('Test connection');
    await screen.findByText('Sanctuary PC');

    await typeInField('Port', '1');

    expect(screen.queryByText('Sanctuary PC')).not.toBeOnTheScreen();
  });
});

describe('Scan code', () => {
  test('after the camera is allowed, the code fills the form and is tested with its key', async () => {
    const desktop = await startDesktop({ ...EMPTY_LIBRARY, apiKey: TEST_API_KEY });
    const device = await launchScanner({ cameraPermission: 'undetermined' });
    await tap('Allow camera');
    await screen.findByTestId('qr-scanner');

    device.emitScannedCode(createQrLink(desktop));

    expect(await screen.findByText('Version 26.18.77')).toBeOnTheScreen();
    expect(getAddressFields()).toEqual([desktop.getHost(), String(desktop.getPort('companion'))]);
    expect(screen.getByLabelText('Access key, A key is entered')).toBeOnTheScreen();
  });

  test('a code without a key keeps the key that was typed for the same host', async () => {
    const desktop = await startDesktop({ ...EMPTY_LIBRARY, apiKey: TEST_API_KEY });
    const device = launchApp({ device: createMockDeviceServices({ cameraPermission: 'granted' }) });
    await typeInField('Host', desktop.getHost());
    await tap(/^Access key/);
    await typeInField('Access key', TEST_API_KEY);
    await tap('Scan code');
    await screen.findByTestId('qr-scanner');

    device.emitScannedCode(createQrLink(desktop).replace(/&apikey=.*/, ''));

    expect(await screen.findByText('Version 26.18.77')).toBeOnTheScreen();
  });

  test('a denial offers the phone’s settings, and the camera opens on return', async () => {
    const device = await launchScanner({ cameraPromptResult: 'denied' });
    await tap('Allow camera');
    await screen.findByText('Camera access is off');
    await tap('Open Settings');
    expect(device.openSettingsCount).toBe(1);

    device.cameraPermission = 'granted';
    setAppState('active');

    expect(await screen.findByTestId('qr-scanner')).toBeOnTheScreen();
  });

  test('an unrelated code is named as such, contacts nothing, and scanning goes on', async () => {
    const desktop = await startDesktop(EMPTY_LIBRARY);
    const device = await launchScanner({ cameraPermission: 'granted' });
    await screen.findByTestId('qr-scanner');

    device.emitScannedCode(`http://${desktop.getHost()}:${desktop.getPort('revision')}/menu`);
    expect(screen.getByText('That’s a different code')).toBeOnTheScreen();
    device.emitScannedCode(createQrLink(desktop));

    await screen.findByText('Version 26.18.77');
    expect(desktop.getRequests({ protocol: 'revision' })).toEqual([]);
  });
});
