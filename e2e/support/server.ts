import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves the production build on a free loopback port, which it keeps across a stop and start. */
export async function serveBuild() {
  const http = createServer(sirv(process.env.DIST ?? 'dist', { dev: true }));
  let port = 0;

  async function start() {
    if (!http.listening) {
      await once(http.listen(port, '127.0.0.1'), 'listening');
      port = http.address().port;
    }
  }

  async function stop() {
    if (http.listening) {
      const closed = once(http.close(), 'close');
      http.closeAllConnections();
      await closed;
    }
  }

  await start();
  return { url: `http://127.0.0.1:${port}/`, start, stop };
}
