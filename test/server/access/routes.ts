import { subscribe } from 'node:diagnostics_channel';
import { afterAll } from 'vitest';
import { startGoogle } from '../../standIns/google/startGoogle';
import { newClient } from '../../support/Person';
import { serverForFile } from '../../support/serverForFile';

/** A server with every feature on, and the routes that it really has. */
export async function serverWithRoutes() {
  const google = await startGoogle();
  afterAll(() => google.stop());
  const routes = new Set();
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const name of [method].flat()) if (name !== 'HEAD') routes.add(`${name} ${url}`);
    }),
  );
  const services = () => ({ googleEndpoints: google.endpoints });
  return { routes, server: await serverForFile({ variables: google.variables, services }) };
}

const asText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

/** Calls a route such as `POST /api/images/:id`. A `Blob` or a form is sent as it is. */
export async function callRoute(
  { server, session },
  route,
  { params = {}, query = {}, body } = {},
) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/, (_match, name) =>
    encodeURIComponent(asText(params[name]).toWellFormed()),
  );
  const search = new URLSearchParams(
    Object.entries(query).map(([name, value]) => [name, asText(value)]),
  );
  const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob);
  const response = await fetch(`${server.url}${path.replace(/^\*/, '/')}?${search}`, {
    method,
    redirect: 'manual',
    headers: { ...newClient(), authorization: `Bearer ${session.accessToken}` },
    body: isJson ? new Blob([JSON.stringify(body)], { type: 'application/json' }) : body,
  });
  return { status: response.status, text: await response.text() };
}
