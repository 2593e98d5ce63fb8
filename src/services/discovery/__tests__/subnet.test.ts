import { isScannableAddress, listSubnetHosts } from '../subnet';

test.each(['10.0.0.7', '172.16.0.1', '172.31.255.254', '192.168.1.20', '127.0.0.5'])(
  'the private or loopback address %s is scannable',
  (ipAddress) => {
    expect(isScannableAddress(ipAddress)).toBe(true);
  },
);

test.each(['0.0.0.0', '100.64.0.1', '169.254.3.4', '172.15.0.1', '172.32.0.1', '192.169.1.1'])(
  'the address %s is outside the private ranges and is not scannable',
  (ipAddress) => {
    expect(isScannableAddress(ipAddress)).toBe(false);
  },
);

test.each(['', '10.0.0', '10.0.0.256', '10.0.0.1.example', 'fe80::1'])(
  'the text "%s" is no IPv4 address and is not scannable',
  (text) => {
    expect(isScannableAddress(text)).toBe(false);
  },
);

test('a subnet lists every host except the network and broadcast addresses', () => {
  const hosts = listSubnetHosts('127.0.0.77');

  expect(new Set(hosts).size).toBe(254);
  expect([hosts[0], hosts.at(-1)]).toEqual(['127.0.0.1', '127.0.0.254']);
});
