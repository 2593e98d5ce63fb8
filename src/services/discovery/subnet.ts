const HOST_COUNT = 254;

function parseOctets(ipAddress: string): number[] | null {
  if (!/^\d{1,3}(\.\d{1,3}){3}$/.test(ipAddress)) return null;
  const octets = ipAddress.split('.').map(Number);
  return octets.every((octet) => octet <= 255) ? octets : null;
}

/** True for the private IPv4 ranges (RFC 1918) and loopback. Other networks are never scanned. */
export function isScannableAddress(ipAddress: string): boolean {
  const [firstOctet, secondOctet] = parseOctets(ipAddress) ?? [];
  if (secondOctet === undefined) return false;
  return (
    firstOctet === 10 ||
    firstOctet === 127 ||
    (firstOctet === 172 && secondOctet >= 16 && secondOctet <= 31) ||
    (firstOctet === 192 && secondOctet === 168)
  );
}

/** The addresses .1 to .254 of the /24 that contains `ipAddress`. */
export function listSubnetHosts(ipAddress: string): string[] {
  const prefix = ipAddress.slice(0, ipAddress.lastIndexOf('.'));
  return Array.from({ length: HOST_COUNT }, (_value, index) => `${prefix}.${index + 1}`);
}
