import { randomBytes } from 'node:crypto';
import { STATUS_CODES } from 'node:http';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { CalendarEvent, GoogleAccount } from './GoogleAccount';

type Call = { Params: { id: string }; Body: CalendarEvent };
type Handler = (
  account: GoogleAccount,
  request: FastifyRequest<Call>,
  reply: FastifyReply,
) => unknown;

function refuse(reply: FastifyReply, code: number, reason: string) {
  const message = STATUS_CODES[code];
  return reply
    .code(code)
    .send({ error: { code, message, errors: [{ domain: 'global', reason, message }] } });
}

function hasValidTimes({ start, end }: CalendarEvent) {
  const areZoned = [start, end].every(
    (time) => time?.timeZone || /(Z|[+-]\d\d:\d\d)$/.test(time?.dateTime ?? ''),
  );
  return areZoned && Date.parse(start?.dateTime ?? '') <= Date.parse(end?.dateTime ?? '');
}

export function serveEvents(api: FastifyInstance, accounts: GoogleAccount[]) {
  const route = (method: 'GET' | 'POST' | 'PUT' | 'DELETE', url: string, handle: Handler) =>
    api.route<Call>({
      method,
      url,
      handler(request, reply) {
        const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
        const account = accounts.find(({ accessTokens }) => accessTokens.has(token));
        if (!account) return refuse(reply, 401, 'authError');

        const mishap = account.takeMishap(method);
        mishap?.meanwhile?.();
        if (mishap?.status) return refuse(reply, mishap.status, mishap.reason ?? 'backendError');
        if (mishap?.reply === 'never') return reply.hijack();
        if (mishap?.reply === 'lost') request.socket.destroy();
        return handle(account, request, reply);
      },
    });

  route(
    'GET',
    '/:id',
    ({ events }, { params }, reply) => events.get(params.id) ?? refuse(reply, 404, 'notFound'),
  );

  route('POST', '/', (account, { body }, reply) => {
    const id = body.id ?? randomBytes(13).toString('hex');
    if (!/^[a-v0-9]{5,1024}$/.test(id) || !hasValidTimes(body))
      return refuse(reply, 400, 'invalid');
    return account.events.has(id) ? refuse(reply, 409, 'duplicate') : account.store(id, body);
  });

  route('PUT', '/:id', (account, { params, body, headers }, reply) => {
    const held = account.events.get(params.id);
    if (!held) return refuse(reply, 404, 'notFound');
    if (held.status === 'cancelled') return refuse(reply, 403, 'forbidden');
    if (![undefined, '*', held.etag].includes(headers['if-match']))
      return refuse(reply, 412, 'conditionNotMet');
    return hasValidTimes(body) ? account.store(params.id, body) : refuse(reply, 400, 'invalid');
  });

  route('DELETE', '/:id', (account, { params }, reply) => {
    const held = account.events.get(params.id);
    if (!held) return refuse(reply, 404, 'notFound');
    if (held.status === 'cancelled') return refuse(reply, 410, 'deleted');
    account.store(params.id, { ...held, status: 'cancelled' });
    return reply.code(204).send();
  });
}
