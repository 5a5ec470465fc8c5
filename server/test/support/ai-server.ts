import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A loopback server that records its requests and gives each the same response. Without a `body`, it never answers. */
export async function startAiServer({ body, status = 200, headers = {} } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    if (body) response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    requests,
    origin: `http://127.0.0.1:${server.address().port}`,
    stopServer: () => server.close().closeAllConnections(),
  };
}
