import { once } from "node:events";
import { createServer } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app";
import { openServices } from "./services";
import { type ServerSettings, withDefaults } from "./settings";

export type RunningServer = {
  /** Such as "http://127.0.0.1:8787". */
  url: string;
  /** Ends the calls in progress with an error, gives back their uses and stops listening. */
  close(): Promise<void>;
};

/** How long replies that are on their way get to arrive, once the backend is closing. */
const FAREWELL_MS = 250;

const LOOPBACK_OF: Record<string, string> = { "0.0.0.0": "127.0.0.1", "::": "::1" };

const urlOf = ({ address, port }: AddressInfo): string => {
  const host = LOOPBACK_OF[address] ?? address;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
};

export const startServer = async (given: ServerSettings): Promise<RunningServer> => {
  const settings = withDefaults(given);
  // Longer than a proxy's usual minute, so that it is never we who close a connection in use.
  const server = createServer({ keepAliveTimeout: 65_000 });
  // The port comes first: a second backend, started by mistake, must not touch the first one's data.
  server.listen({ port: settings.port, host: settings.host, backlog: 4_096 });
  await once(server, "listening");

  const opening = openServices(settings);
  const app = opening.then((services) => createApp(services, settings));
  server.on(
    "request",
    getRequestListener(async (request, bindings) => (await app).fetch(request, bindings)),
  );
  await app.catch((error) => {
    server.close();
    throw error;
  });
  const services = await opening;

  const stop = async (): Promise<void> => {
    const closed = once(server.close(), "close");
    await services.calls.close();
    const cutOff = setTimeout(() => server.closeAllConnections(), FAREWELL_MS);
    await closed;
    clearTimeout(cutOff);
    await services.close();
  };
  let stopping: Promise<void> | undefined;
  return { url: urlOf(server.address() as AddressInfo), close: () => (stopping ??= stop()) };
};
