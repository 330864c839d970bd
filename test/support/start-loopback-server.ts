import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

/** An object body is sent as JSON. `isStalled` sends the headers and never ends the body. */
type ScriptedResponse = { status?: number; body?: object | string; isStalled?: boolean };

type RecordedRequest = { url: string | undefined; authorization: string | undefined; body: string };

export type LoopbackServer = Awaited<ReturnType<typeof startLoopbackServer>>;

/** An HTTP server on 127.0.0.1 that records requests and answers them with the queued responses, in order. */
export async function startLoopbackServer() {
  const requests: RecordedRequest[] = [];
  const responses: ScriptedResponse[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, authorization: request.headers.authorization, body: await text(request) });
    const { status = 200, body = '', isStalled } = responses.shift() ?? { status: 500 };
    response.writeHead(status).flushHeaders();
    if (!isStalled) {
      response.end(typeof body === 'string' ? body : JSON.stringify(body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    queueResponses: (...nextResponses: ScriptedResponse[]) => responses.push(...nextResponses),
    /** Makes each further connection end before its response. */
    resetConnections: () => server.on('connection', (socket) => socket.destroy()),
    stop() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
