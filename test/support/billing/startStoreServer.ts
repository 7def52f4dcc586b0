import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface StoreRequest {
  method: string;
  path: string;
  bearerToken: string;
  body: string;
}

export interface StoreResponse {
  status: number;
  body?: object;
}

/** An HTTP status, no response at all, or a closed socket. */
export type StoreFault = number | 'hang' | 'disconnect';

export interface StoreServer {
  baseUrl: string;
  requests: StoreRequest[];
  /** Applies to every request whose path contains `pathPart`. Null ends the fault. */
  setFault: (fault: StoreFault | null, pathPart?: string) => void;
  /** The next response is built on arrival, but sent only after the returned function is called. */
  delayNextResponse: () => () => void;
  close: () => Promise<void>;
}

/** A JSON server on a free loopback port. */
export async function startStoreServer(
  handleRequest: (request: StoreRequest) => StoreResponse,
): Promise<StoreServer> {
  const requests: StoreRequest[] = [];
  const delays: Promise<void>[] = [];
  let activeFault: { fault: StoreFault | null; pathPart: string } = { fault: null, pathPart: '' };

  const server = createServer(async (incoming, outgoing) => {
    const request = {
      method: incoming.method ?? '',
      path: (incoming.url ?? '').replace(/\?.*/, ''),
      bearerToken: (incoming.headers.authorization ?? '').replace('Bearer ', ''),
      body: await text(incoming),
    };
    requests.push(request);

    const fault = request.path.includes(activeFault.pathPart) ? activeFault.fault : null;
    if (fault === 'hang') return;
    if (fault === 'disconnect') return void incoming.socket.destroy();

    const { status, body = {} } = fault === null ? handleRequest(request) : { status: fault };
    const json = JSON.stringify(body);
    await delays.shift();
    outgoing.writeHead(status, { 'content-type': 'application/json' }).end(json);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    setFault: (fault, pathPart = '') => void (activeFault = { fault, pathPart }),
    delayNextResponse() {
      let sendResponse: () => void;
      delays.push(new Promise((resolve) => (sendResponse = resolve)));
      return () => sendResponse();
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
