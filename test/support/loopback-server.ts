import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";

/** Serves `handleRequest` on a free port of the loopback interface. */
export async function startLoopbackServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error(`The server has no TCP address: ${address}`);
  }
  return {
    url: `http://127.0.0.1:${address.port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
