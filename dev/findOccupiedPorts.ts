import { once } from 'node:events';
import { createServer } from 'node:net';

async function isPortOccupied(host: string, port: number): Promise<boolean> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return true;
    throw error;
  }
  await once(server.close(), 'close');
  return false;
}

export async function findOccupiedPorts(host: string, ports: number[]): Promise<number[]> {
  const isOccupied = await Promise.all(ports.map((port) => isPortOccupied(host, port)));
  return ports.filter((_port, index) => isOccupied[index]);
}
