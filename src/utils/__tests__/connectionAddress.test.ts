import * as fc from 'fast-check';

import { parseConnectionAddress, parsePort } from '../connectionAddress';

test.each([
  ['127.0.0.5', '127.0.0.5', null],
  ['127.0.0.5:8765', '127.0.0.5', 8765],
  ['127.0.0.5:', '127.0.0.5', null],
  [' http://127.0.0.5:8765/ ', '127.0.0.5', 8765],
  ['HTTP://127.0.0.5/api/status?page=1#top', '127.0.0.5', null],
  ['127,0,0,5', '127.0.0.5', null],
  ['127. 0. 0. 5 : 8765', '127.0.0.5', 8765],
  ['127.000.010.005', '127.0.10.5', null],
  ['１２７。０。０。５：８７６５', '127.0.0.5', 8765],
  ['١٢٧٫٠٫٠٫٥', '127.0.0.5', null],
  ['\u202a127.0.0.5\u202c\n', '127.0.0.5', null],
  ['Church-PC.local.', 'church-pc.local', null],
  ['projector:80', 'projector', 80],
  ['churchpresenter://connect?host=127.0.0.5&port=8765', '127.0.0.5', 8765],
  ['churchpresenter://connect?host=church-pc.local', 'church-pc.local', null],
  ['churchpresenter://connect?host=church-pc:8770', 'church-pc', 8770],
])('%j is host %s and port %s', (text, host, port) => {
  expect(parseConnectionAddress(text)).toEqual({ host, port, apiKey: null });
});

test.each([
  '',
  'high dynamic range',
  '300.1.1.1',
  '1.2.3',
  '1.2.3.4.5',
  '127..0.5',
  '8765',
  '0x7f000001',
  'church_pc',
  'church,pc',
  '-church',
  'a'.repeat(64),
  '[::1]:8765',
  '127.0.0.5:0',
  '127.0.0.5:65536',
  '127.0.0.5:80a',
  'http://',
  'http://user@127.0.0.5',
  'https://127.0.0.5',
  'WIFI:S:Church;T:WPA;P:secret;;',
  'churchpresenter://connect?port=8765',
  'churchpresenter://connect?host=127.0.0.5&port=abc',
])('%j is not an address', (text) => {
  expect(parseConnectionAddress(text)).toBeNull();
});

test('the key of a QR link is taken as written', () => {
  const link = 'churchpresenter://connect?host=127.0.0.5&apikey=A+b%20c&port=1#d';
  expect(parseConnectionAddress(link)).toEqual({
    host: '127.0.0.5',
    port: null,
    apiKey: 'A+b%20c&port=1#d',
  });
});

test('the key of an http URL is decoded', () => {
  expect(parseConnectionAddress('http://127.0.0.5/api?apiKey=A%26b')?.apiKey).toBe('A&b');
});

test.each([
  [' 8080 ', 8080],
  ['65535', 65535],
  ['٨٧٦٥', 8765],
  ['', null],
  ['0', null],
  ['65536', null],
  ['80.5', null],
  ['-1', null],
  ['1e3', null],
])('the port %j parses to %s', (text, expectedPort) => {
  expect(parsePort(text)).toBe(expectedPort);
});

test('any address survives a round trip through a QR link', () => {
  const addressArbitrary = fc.record({
    host: fc.oneof(fc.ipV4(), fc.domain()),
    port: fc.integer({ min: 1, max: 65535 }),
    apiKey: fc.stringMatching(/^[!-~]{1,40}$/),
  });
  fc.assert(
    fc.property(addressArbitrary, ({ host, port, apiKey }) => {
      const link = `churchpresenter://connect?host=${host}&port=${port}&apikey=${apiKey}`;
      expect(parseConnectionAddress(link)).toEqual({ host, port, apiKey });
    }),
    { seed: 1 },
  );
});

test('a URL parser reads any accepted host as that same host', () => {
  const textArbitrary = fc.oneof(
    fc.ipV4Extended(),
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'019afx.,-:/@ ') }),
  );
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const host = parseConnectionAddress(text)?.host ?? 'rejected';
      expect(new URL(`http://${host}/`).hostname).toBe(host);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
