import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';

import { LOOPBACK_HOST, TEST_ENVIRONMENT } from '@/dev/servers/environments';

/** "down" fails requests at once. "dead" accepts connections and forwards nothing. */
type LinkState = 'up' | 'down' | 'dead';

function trackSocket(socket: Socket, sockets: Set<Socket>) {
  sockets.add(socket);
  return socket.on('close', () => sockets.delete(socket)).on('error', () => socket.destroy());
}

/** One device's TCP link to the emulators. */
export class NetworkLink {
  private state: LinkState = 'up';
  private readonly servers: Server[] = [];
  private readonly clientSockets = new Set<Socket>();
  private readonly upstreamSockets = new Set<Socket>();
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
    else this.clientSockets.forEach((socket) => socket.destroy());
  }

  close() {
    this.setState('down');
    this.upstreamSockets.forEach((socket) => socket.destroy());
    this.servers.forEach((server) => server.close());
  }

  private async listen(targetPort: number, { refusesWhenDown }: { refusesWhenDown: boolean }) {
    const server = createServer({ noDelay: true }, (client) => {
      trackSocket(client, this.clientSockets);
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
    const upstream = trackSocket(
      connect({ host: LOOPBACK_HOST, port, noDelay: true }),
      this.upstreamSockets,
    );
    client.pipe(upstream, { end: false }).pipe(client);
    // As with a real loss of signal, the server does not see the connection end. The Firestore
    // emulator fails any commit that runs while it is dropping a listener.
    client.on('close', () => upstream.unpipe(client).resume());
    upstream.on('close', () => client.end());
  }
}
