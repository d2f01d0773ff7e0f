import { randomUUID } from 'node:crypto';
import { fileForm } from '../../support/fileForm';
import { newAddress, PASSWORD, TEAM } from '../../support/Person';
import { plainPhoto } from '../../support/photos';

// Statuses by kind of caller. Whoever is not named gets that of `others`.
const anyone = (others = 200) => ({ others });
const signedIn = (others = 200) => ({ others, nobody: 401 });
const members = (others = 200) => ({ ...signedIn(others), removed: 403 });
const leads = { ...members(), colleague: 403, shared: 403, assignee: 403 };
const ofThisTeam = { outsider: 404 };

const sending = (body) => () => ({ body });
const empty = sending({});
const byId = (id, body = undefined) => ({ params: { id }, body });
const customerFile = () => ({ query: { kind: 'customer' }, body: fileForm('Name\nAna Lima') });

const inquiry = async (cast) => ({
  params: { key: (await cast.readTeam()).intakeKey },
  query: { campaignId: cast.ids.campaign },
  body: {
    name: 'Ana Lima',
    email: newAddress(),
    phone: '',
    transactionType: 'sale',
    description: '',
  },
});

async function assigneesImport({ assignee }) {
  const id = randomUUID();
  await assignee.ok(`/imports?kind=customer&id=${id}`, fileForm(`Name\nAna ${id}`));
  return byId(id, {});
}

/**
 * Every route: its statuses, and a well-formed request that names the first team's records. A call
 * marked `usesUp` leaves the cast unfit for the next.
 */
export const CALLS = {
  'OPTIONS *': [anyone(400)],
  'GET /delete-account': [anyone()],
  'GET /inquiry/:key': [anyone(), async (cast) => ({ params: (await inquiry(cast)).params })],
  'POST /inquiry/:key': [anyone(), inquiry],
  'POST /api/intake/:key': [anyone(), inquiry],
  'GET /api/health': [anyone()],
  'GET /api/openapi.json': [anyone()],
  // Only as a socket, which has tests of its own.
  'GET /api/live': [anyone(404)],

  'POST /api/auth/sign-up': [
    anyone(),
    () => ({ body: { name: 'Ana', email: newAddress(), password: PASSWORD } }),
  ],
  'POST /api/auth/code': [anyone(), () => ({ body: { email: newAddress() } })],
  'POST /api/auth/sign-in': [
    anyone(401),
    () => ({
      body: { email: newAddress(), code: '123456', password: PASSWORD, newPassword: PASSWORD },
    }),
  ],
  'POST /api/auth/refresh': [anyone(401), sending({ refreshToken: 'forged' })],
  'POST /api/auth/sign-out': [anyone(), sending({ refreshToken: 'forged' })],

  'GET /api/me': [signedIn()],
  'GET /api/me/data': [signedIn()],
  'GET /api/me/devices': [signedIn()],
  'GET /api/me/delete/preview': [members()],
  'POST /api/me/confirm-email': [signedIn(400), sending({ code: '123456' })],
  'POST /api/me/password': [
    signedIn(403),
    sending({ password: PASSWORD, currentPassword: 'wrong' }),
  ],
  'POST /api/me/devices/:id/sign-out': [signedIn(), () => byId(randomUUID(), {})],
  'POST /api/me/devices/sign-out-others': [signedIn(), empty],
  'POST /api/me/delete': [signedIn(), sending({ password: PASSWORD, successorId: null }), 'usesUp'],

  'POST /api/teams': [
    { ...signedIn(409), removed: 200 },
    sending({ ...TEAM, userName: 'Ana' }),
    'usesUp',
  ],
  'POST /api/teams/join': [signedIn(404), sending({ inviteCode: 'AAAAAAAA', userName: 'Ana' })],
  'POST /api/teams/invite-code': [leads, empty],
  'POST /api/teams/intake-key': [leads, empty],
  'GET /api/backups/last': [leads],
  'POST /api/members/:id/remove': [
    { ...leads, ...ofThisTeam },
    ({ colleague, lead }) => byId(colleague.id, { successorId: lead.id }),
    'usesUp',
  ],
  'POST /api/customers/:id/erase': [
    { ...leads, ...ofThisTeam },
    ({ ids }) => byId(ids.customer, {}),
    'usesUp',
  ],

  'GET /api/sync': [members(), () => ({ query: { cursor: '', limit: 1000 } })],
  'POST /api/sync': [members(), sending({ changes: [], cursor: '', limit: 1000 })],

  'GET /api/images/:id': [
    { ...members(), ...ofThisTeam },
    async (cast) => ({ ...byId(await cast.uploadedImage()), query: { size: 'thumb' } }),
  ],
  'POST /api/images/:id': [
    { ...leads, ...ofThisTeam, assignee: 200 },
    async ({ ids }) => byId(ids.image, fileForm(await plainPhoto())),
  ],

  'POST /api/exports': [
    members(),
    ({ ids }) => ({ body: { kind: 'request', format: 'csv', ids: [ids.request] } }),
  ],
  'GET /api/imports': [members()],
  'POST /api/imports': [members(), customerFile],
  'POST /api/imports/preview': [members(), customerFile],
  'GET /api/imports/:id/progress': [members(), () => byId(randomUUID())],
  'POST /api/imports/:id/undo': [{ ...members(404), assignee: 200, lead: 200 }, assigneesImport],

  'GET /api/calendar/links': [members()],
  'POST /api/calendar/feed': [members(), empty],
  'POST /api/calendar/feed/revoke': [members(), empty],
  'GET /api/calendar/feed/:token.ics': [
    anyone(404),
    () => ({ params: { token: 'ab'.repeat(32) } }),
  ],
  'GET /api/google/callback': [anyone(302), () => ({ query: { state: 'web.a', code: 'a' } })],
  'POST /api/google/link': [signedIn(), sending({ device: 'web' })],
  'POST /api/google/link/finish': [members(400), sending({ state: 'web.a', code: 'a' })],
  'POST /api/google/unlink': [members(), empty],
};
