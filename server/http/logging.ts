import type { FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  stream?: { write(line: string): void };
}

// Libraries quote the value that they choked on, and name addresses and links in full.
const VALUES = /".*"|'.*'|\S+@\S+|\w+:\/\/\S+|\/(api|inquiry)\/\S+/g;

/** An error's message and stack with whatever may be a user's data taken out. */
export const withoutValues = (text: string) =>
  text
    .split('\n')
    .map((line) => (/^\s+at .*(:\d+\)?|\))$/.test(line) ? line : line.replace(VALUES, '…')))
    .join('\n');

/** Logs hold no token, code or customer data: only what is named here gets in. */
export const discreetLogger = (options: LogOptions): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: {
    msg: (message: unknown) => withoutValues(String(message)),
    // The pattern and not the address, which may hold a feed's or a form's secret.
    req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
    err: ({ name, code, message = '', stack = '', ...rest }) => ({
      type: name,
      code,
      constraint: 'constraint' in rest ? rest.constraint : undefined,
      message: withoutValues(message),
      stack: withoutValues(stack),
    }),
  },
});
