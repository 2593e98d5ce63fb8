import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';

/** One HTTP port that can drop all its connections and reopen on the same number. */
export class PortListener {
  readonly server: Server;
  port = 0;
  private readonly connections = new Set<Socket>();

  constructor(onRequest: RequestListener) {
    // Closing an idle connection would race with a client that reuses it.
    this.server = createServer({ keepAliveTimeout: 0 }, onRequest);
    this.server.on('connection', (connection) => {
      this.connections.add(connection);
      connection.on('close', () => this.connections.delete(connection));
      // An upgraded connection has no other error listener.
      connection.on('error', () => connection.destroy());
    });
  }

  async open(host: string, port = this.port): Promise<void> {
    await new Promise<void>((resolve, reject) => {
      this.server.once('error', reject).listen(port, host, () => {
        this.server.off('error', reject);
        resolve();
      });
    });
    this.port = (this.server.address() as AddressInfo).port;
  }

  dropConnections(): void {
    this.connections.forEach((connection) => connection.destroy());
  }

  async close(): Promise<void> {
    if (!this.server.listening) return;
    const closed = new Promise((resolve) => this.server.close(resolve));
    this.dropConnections();
    await closed;
    // A client in this process needs two event loop turns to discard its kept-alive connections.
    await setImmediate();
    await setImmediate();
  }
}
