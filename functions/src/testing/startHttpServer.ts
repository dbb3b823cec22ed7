import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `listener` on a free local port. */
export async function startHttpServer(listener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => {
      server.closeAllConnections();
      server.close();
    },
  };
}
