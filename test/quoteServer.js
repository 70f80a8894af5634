import { once } from 'node:events';
import { createServer } from 'node:http';

const LOOPBACK_HOST = '127.0.0.1';

/**
 * Starts an HTTP server on loopback that gives every request the reply of the latest `setReply`:
 * `{ status?, headers?, body }`, where an object `body` is sent as JSON. `isSilent` never replies,
 * and `isReset` closes the connection. A redirect's target, `/login`, is an HTML page.
 */
export async function startQuoteServer() {
  // In Node, axios would otherwise send the requests to a proxy named in the environment.
  process.env.no_proxy = LOOPBACK_HOST;
  const requests = [];
  let currentReply;

  const server = createServer((request, response) => {
    const { method, url, headers: requestHeaders } = request;
    requests.push({ method, url, headers: requestHeaders });
    const reply = url === '/login' ? { body: '<html>Sign in</html>' } : currentReply;
    const { status = 200, headers, body = '', isSilent, isReset } = reply;
    if (isReset) request.socket.destroy();
    if (isReset || isSilent) return;
    response.writeHead(status, headers);
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    baseUrl: `http://${LOOPBACK_HOST}:${server.address().port}/api/v1`,
    requests,
    setReply(reply) {
      currentReply = reply;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
