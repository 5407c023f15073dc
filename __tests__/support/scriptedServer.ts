import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

/** A loopback HTTP server whose responses the test writes, byte for byte. */
export async function startScriptedServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');

  /** Resolves to the next request and its unwritten response. Call it before sending the request. */
  async function waitForRequest() {
    const [request, response] = await once(server, 'request');
    const body = await text(request);
    return {
      url: request.url,
      headers: request.headers,
      body: body && JSON.parse(body),
      response,
    };
  }

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    waitForRequest,
    /** Answers the next request, with one socket write for each chunk. */
    async sendResponse(status, chunks, headers = {}) {
      const request = await waitForRequest();
      request.response.writeHead(status, headers);
      for (const chunk of chunks) {
        request.response.write(chunk);
        await setImmediate();
      }
      request.response.end();
      return request;
    },
    async stop() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
