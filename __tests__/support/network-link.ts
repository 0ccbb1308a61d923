import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '@/dev/servers/environments';

/** "down" fails requests at once. "dead" accepts connections and forwards nothing. */
export type LinkState = 'up' | 'down' | 'dead';

/** One device's TCP link to the emulators. */
export class NetworkLink {
  private state: LinkState = 'up';
  private readonly servers: Server[] = [];
  private readonly sockets = new Set<Socket>();
  private heldConnections: (() => void)[] = [];

  async open() {
    const { ports } = TEST_ENVIRONMENT;
    return {
      host: LOOPBACK_HOST,
      authPort: await this.listen(ports.auth, { refusesWhenDown: true }),
      functionsPort: await this.listen(ports.functions, { refusesWhenDown: true }),
      // A refusal would start the back-off of Node's gRPC client, which a phone does not use.
      firestorePort: await this.listen(ports.firestore, { refusesWhenDown: false }),
    };
  }

  setState(state: LinkState) {
    this.state = state;
    if (state === 'up') this.heldConnections.splice(0).forEach((forward) => forward());
    else this.sockets.forEach((socket) => socket.destroy());
  }

  close() {
    this.setState('down');
    this.servers.forEach((server) => server.close());
  }

  private async listen(targetPort: number, { refusesWhenDown }: { refusesWhenDown: boolean }) {
    const server = createServer({ noDelay: true }, (client) => {
      this.track(client);
      if (this.state === 'up') this.forward(client, targetPort);
      else if (this.state === 'down' && refusesWhenDown) client.destroy();
      else this.heldConnections.push(() => this.forward(client, targetPort));
    });
    this.servers.push(server.listen(0, LOOPBACK_HOST));
    await once(server, 'listening');
    return (server.address() as AddressInfo).port;
  }

  private forward(client: Socket, port: number) {
    if (client.destroyed) return;
    const upstream = this.track(connect({ host: LOOPBACK_HOST, port, noDelay: true }));
    client.pipe(upstream).pipe(client);
    client.on('close', () => upstream.destroy());
    upstream.on('close', () => client.end());
  }

  private track(socket: Socket) {
    this.sockets.add(socket);
    return socket
      .on('close', () => this.sockets.delete(socket))
      .on('error', () => socket.destroy());
  }
}
