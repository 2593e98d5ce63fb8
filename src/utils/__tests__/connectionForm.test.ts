import { editHost, formatFields, parseScannedCode, validateFields } from '../connectionForm';

const FIELDS = { host: '127.0.0.5', port: '8080', apiKey: 'old-key' };
const EMPTY_FIELDS = { host: '', port: '8080', apiKey: '' };
const QR_LINK = 'churchpresenter://connect?host=127.0.0.7&port=8765&apikey=9f2c';

describe('editHost', () => {
  test('empties the key, which belongs to the previous host', () => {
    expect(editHost(FIELDS, '127.0.0.57')).toEqual({ ...EMPTY_FIELDS, host: '127.0.0.57' });
  });

  test('leaves a port that is being typed in the host field', () => {
    const fields = { ...EMPTY_FIELDS, host: '127.0.0.5:8' };
    expect(editHost(fields, '127.0.0.5:87')).toEqual({ ...fields, host: '127.0.0.5:87' });
  });

  test('splits a pasted QR link over all three fields', () => {
    expect(editHost(FIELDS, QR_LINK)).toEqual({ host: '127.0.0.7', port: '8765', apiKey: '9f2c' });
  });

  test('keeps the port when a pasted URL has none', () => {
    expect(editHost(EMPTY_FIELDS, 'http://media-pc/')).toEqual({
      ...EMPTY_FIELDS,
      host: 'media-pc',
    });
  });

  test('keeps pasted text that is no address', () => {
    expect(editHost(EMPTY_FIELDS, 'Server: off').host).toBe('Server: off');
  });
});

describe('validateFields', () => {
  test.each(['key', null])('returns the address that was formatted, with apiKey=%s', (apiKey) => {
    const address = { host: '127.0.0.5', port: 8765, apiKey };
    expect(validateFields(formatFields(address))).toEqual({ address, invalidFields: [] });
  });

  test('prefers a port in the host field to the port field', () => {
    const { address } = validateFields({ ...FIELDS, host: '127.0.0.5:8765', port: '' });
    expect(address).toMatchObject({ host: '127.0.0.5', port: 8765 });
  });

  test('removes the spaces and invisible characters that come with pasted text', () => {
    const fields = { host: ' 127.0.0.5 ', port: ' 8765\n', apiKey: '\u200b 9f2c\u00a0\n' };
    expect(validateFields(fields).address).toEqual({
      host: '127.0.0.5',
      port: 8765,
      apiKey: '9f2c',
    });
  });

  test.each(['', '0', '65536', '80.5', '-1', '8e3', 'http'])('rejects port=%j', (port) => {
    expect(validateFields({ ...FIELDS, port })).toEqual({ address: null, invalidFields: ['port'] });
  });

  test('names every invalid field at once', () => {
    expect(validateFields({ host: '1.2.3', port: '', apiKey: 'ключ' })).toEqual({
      address: null,
      invalidFields: ['host', 'port', 'apiKey'],
    });
  });
});

describe('parseScannedCode', () => {
  test('reads the desktop’s link', () => {
    expect(parseScannedCode(QR_LINK)).toEqual({ host: '127.0.0.7', port: 8765, apiKey: '9f2c' });
  });

  test.each([
    'http://127.0.0.7:8765/',
    'welcome',
    'WIFI:S:Church;T:WPA;P:secret;;',
    'churchpresenter://connect?port=8765',
    'churchpresenter:8765',
  ])('rejects the unrelated code %j', (text) => {
    expect(parseScannedCode(text)).toBeNull();
  });
});
