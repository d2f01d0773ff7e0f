import { parse } from 'node:querystring';
import { inquirySchema } from '@domain/intake/inquiry';
import type { Team } from '@domain/records/team';
import { HOUR } from '@domain/time';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import { HttpError } from '@server/http/errors';
import { clientOf, countUse } from '@server/http/rateLimit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { closedPage, formPage, thanksPage, TRAP_FIELD } from './inquiryPage';
import { receiveInquiry, teamWithKey } from './receiveInquiry';

// One client may be a portal's server, passing on many people's inquiries.
const PER_CLIENT = { max: 200, per: HOUR };
const PER_TEAM = { max: 1000, per: HOUR };

const params = z.object({ key: z.string() });
const fields = z.record(z.string(), z.unknown());
const ENTRY = { schema: { params, querystring: fields, body: fields }, bodyLimit: 64 * 1024 };

type Fields = z.infer<typeof fields>;
type Entry = FastifyRequest<{ Params: z.infer<typeof params>; Querystring: Fields; Body: Fields }>;

const sendPage = (reply: FastifyReply, status: number, html: string) =>
  reply.status(status).type('text/html; charset=utf-8').send(html);

function acceptForms(api: Api) {
  api.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, { ...parse(String(body)) }),
  );
}

export function intakeRoutes(api: Api, context: Context) {
  acceptForms(api);
  api.post('/intake/:key', ENTRY, async (request, reply) => {
    // A visitor who sent another site's plain form is owed a page, not JSON.
    if (request.headers.accept?.startsWith('text/html'))
      return answerWithPage(context, request, reply);
    const team = await teamWithKey(context, request.params.key);
    if (!team) throw new HttpError(404, 'not_found', 'This form is no longer open');
    const [fault] = await submit(context, team, request);
    if (fault) throw fault;
    return {};
  });
}

export function inquiryPages(site: Api, context: Context) {
  acceptForms(site);
  site.get('/inquiry/:key', { schema: { params } }, async (request, reply) => {
    const team = await teamWithKey(context, request.params.key);
    return team ? sendPage(reply, 200, formPage(team.name)) : sendPage(reply, 404, closedPage());
  });
  site.post('/inquiry/:key', ENTRY, (request, reply) => answerWithPage(context, request, reply));
}

async function answerWithPage(context: Context, request: Entry, reply: FastifyReply) {
  const team = await teamWithKey(context, request.params.key);
  if (!team) return sendPage(reply, 404, closedPage());
  const faults = await submit(context, team, request);
  if (!faults[0]) return sendPage(reply, 200, thanksPage(team.name));
  const errors = Object.fromEntries(faults.map(({ field = 'form', message }) => [field, message]));
  return sendPage(reply, faults[0].statusCode, formPage(team.name, request.body, errors));
}

/** Gives what is wrong with the entry. A repeat or a trapped script looks like a success. */
async function submit(context: Context, team: Team, request: Entry): Promise<HttpError[]> {
  if (request.body[TRAP_FIELD]) return [];
  const { data, error } = inquirySchema(team.country).safeParse({
    ...request.query,
    ...request.body,
  });
  if (!data)
    return error.issues.map(
      ({ message, path }) => new HttpError(400, 'invalid', message, path[0]?.toString()),
    );

  try {
    await countUse(
      context,
      { key: `intake for ${team.id} by ${clientOf(request)}`, ...PER_CLIENT },
      { key: `intake for ${team.intakeKey}`, ...PER_TEAM },
    );
  } catch (refusal) {
    if (refusal instanceof HttpError) return [refusal];
    throw refusal;
  }
  await receiveInquiry(context, team, data);
  return [];
}
