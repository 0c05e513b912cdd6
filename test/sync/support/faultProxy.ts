import { once } from 'node:events';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';
import { testBackend } from '../../support/backend';
import { createFramingParser } from './grpcFraming';

/**
 * - `refuse`: connections fail at once.
 * - `blackhole`: connections open, and no data passes.
 * - `dropResponses`: requests reach the server, and its responses are discarded.
 */
export type LinkMode = 'pass' | 'refuse' | 'blackhole' | 'dropResponses';

interface LinkState {
  mode: LinkMode;
  latencyMs: number;
  /** How many of the next callable requests get a 502 without reaching the server. */
  failingRequestCount: number;
  callableRequestCount: number;
}

const { host, ports } = testBackend;

const INCOMPLETE_MESSAGE_TIMEOUT_MS = 5000;

/**
 * When a commit overlaps a listener's first result, the emulator can interleave the bytes of two
 * messages. The SDK then backs off for a minute, or waits forever for the rest of a message.
 */
function cutCorruptConnection(link: LinkState, client: net.Socket, server: net.Socket): void {
  const parseChunk = createFramingParser();
  const cutConnection = () => link.mode === 'pass' && client.destroy();
  let timer: NodeJS.Timeout | undefined;
  server.on('data', chunk => {
    clearTimeout(timer);
    const framing = client.destroyed ? 'complete' : parseChunk(chunk);
    if (framing === 'corrupt') {
      cutConnection();
    } else if (framing === 'incomplete') {
      timer = setTimeout(cutConnection, INCOMPLETE_MESSAGE_TIMEOUT_MS).unref();
    }
  });
}

function createFirestoreProxy(link: LinkState, releaseUpstream: (socket: net.Socket) => void) {
  function forwardData(source: net.Socket, target: net.Socket, passingModes: LinkMode[]) {
    source.on('data', data => {
      if (!passingModes.includes(link.mode)) {
        return;
      }
      // Pausing keeps chunks in order while the latency changes.
      source.pause();
      setTimeout(() => {
        target.write(data);
        source.resume();
      }, link.latencyMs);
    });
    source.on('error', () => source.destroy());
  }

  return net.createServer({ noDelay: true }, client => {
    if (link.mode === 'refuse') {
      client.destroy();
      return;
    }
    const server = net.connect({ host, port: ports.firestore, noDelay: true });
    cutCorruptConnection(link, client, server);
    forwardData(client, server, ['pass', 'dropResponses']);
    forwardData(server, client, ['pass']);
    client.on('close', () => releaseUpstream(server));
    server.on('close', () => client.destroy());
  });
}

function createFunctionsProxy(link: LinkState) {
  return http.createServer((request, response) => {
    link.callableRequestCount++;
    if (link.mode === 'refuse') {
      response.destroy();
    } else if (link.failingRequestCount > 0) {
      link.failingRequestCount--;
      response.writeHead(502).end('Bad Gateway');
    } else if (link.mode !== 'blackhole') {
      const { url: path, method, headers } = request;
      const options = { host, port: ports.functions, path, method, headers, agent: false };
      const serverRequest = http.request(options, serverResponse =>
        setTimeout(() => {
          if (link.mode === 'pass') {
            response.writeHead(serverResponse.statusCode ?? 502, serverResponse.headers);
            serverResponse.pipe(response);
          } else {
            serverResponse.resume();
          }
        }, link.latencyMs),
      );
      serverRequest.on('error', () => response.destroy());
      request.pipe(serverRequest);
    }
  });
}

/**
 * Starts loopback proxies between one client and the Firestore and Functions emulators.
 *
 * Unless `reportsCuts` is set, Firestore learns of a cut only when the proxy closes. The emulator
 * fails every commit in the project while a stream is being cancelled.
 */
export async function startFaultProxy({ reportsCuts = false } = {}) {
  const link: LinkState = {
    mode: 'pass',
    latencyMs: 0,
    failingRequestCount: 0,
    callableRequestCount: 0,
  };
  const sockets = new Set<net.Socket>();
  const heldUpstreams: net.Socket[] = [];
  let isClosed = false;
  const releaseUpstream = (socket: net.Socket) =>
    reportsCuts || isClosed ? socket.destroy() : heldUpstreams.push(socket);
  const servers = [createFirestoreProxy(link, releaseUpstream), createFunctionsProxy(link)];
  const [firestore, functions] = await Promise.all(
    servers.map(async server => {
      server.on('connection', socket => {
        sockets.add(socket);
        socket.on('close', () => sockets.delete(socket));
      });
      await once(server.listen(0, host), 'listening');
      return (server.address() as AddressInfo).port;
    }),
  );

  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    ports: { auth: ports.auth, firestore, functions },
    dropConnections,
    setMode(mode: LinkMode) {
      // A stream that has lost bytes cannot continue.
      if (link.mode !== 'pass' || mode === 'refuse') {
        dropConnections();
      }
      link.mode = mode;
    },
    setLatency(latencyMs: number) {
      link.latencyMs = latencyMs;
    },
    failNextRequests(requestCount: number) {
      link.failingRequestCount = requestCount;
    },
    getCallableRequestCount: () => link.callableRequestCount,
    close() {
      isClosed = true;
      heldUpstreams.forEach(socket => socket.destroy());
      servers.forEach(server => server.close());
      dropConnections();
    },
  };
}
