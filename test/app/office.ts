import { randomUUID } from 'node:crypto';
import { sendAlert } from '@domain/alerts/sendAlert';
import { monthIn } from '@domain/league/monthIn';
import { edits } from '@domain/sync/edits';
import { HOUR, toInstant } from '@domain/time';
import { MemoryServer } from '../standIns/MemoryServer';
import { openApp, signInEarlier } from './openApp';

/** A team of two with a record of each kind. `ids` has the first of each. */
export function smallOffice() {
  const server = new MemoryServer();
  const lena = server.addMember('Lena Lead');
  server.addMember('Adam Agent');
  const userId = lena.user.id;
  const now = toInstant(Date.now());
  const ids = {};

  function apply(edit) {
    expect(server.apply(lena.user, [edit])).toMatchObject([{ status: 'applied' }]);
  }
  function add(type, fields) {
    const id = randomUUID();
    ids[type] ??= id;
    apply(edits.create(type, id, fields));
    return id;
  }

  const flat = { transactionType: 'rental', propertyType: 'flat' };
  const customerId = add('customer', { name: 'Maya Collins', phones: ['+447700900123'] });
  add('customer', { name: 'M. Collins', phones: ['+447700900123'] });
  const requestId = add('request', { customerId, ...flat });
  add('note', { parentType: 'request', parentId: requestId, text: 'Wants a balcony' });
  const projectId = add('project', { name: 'Mill Yard' });
  add('listing', { title: 'Loft by the river', price: 1500, projectId, ...flat });
  add('appointment', {
    requestId,
    startAt: toInstant(Date.now() + 3 * HOUR),
    endAt: toInstant(Date.now() + 4 * HOUR),
    place: 'At the office',
  });
  add('task', { title: 'Order the survey', requestId });
  apply(edits.delete('task', add('task', { title: 'Cut a spare key' })));
  add('questionSet', {
    name: 'Tenant interview',
    questions: [{ id: 'pets', text: 'Any pets?', type: 'yes_no' }],
  });
  add('campaign', { name: 'Spring leaflets' });

  const deed = server.deed();
  sendAlert(deed, [userId], { kind: 'member_joined', title: 'Adam joined', path: '/team' });
  deed.create('leagueScore', {
    userId,
    month: monthIn('Europe/London', now),
    points: 37,
    tier: 'bronze',
    breakdown: {},
  });

  const thisPhone = { id: '1', name: 'Keyturn on a phone', isPhone: true, isCurrent: true };
  Object.assign(server.routes, {
    'GET /backups/last': () => ({ at: now }),
    'GET /calendar/links': () => ({ isGoogleSetUp: true, googleEmail: null, feedUrl: null }),
    'GET /imports': () => ({ imports: [] }),
    'GET /me/delete/preview': () => ({ erased: { task: 1 }, passedOn: { listing: 1 } }),
    'GET /me/devices': () => ({ devices: [{ ...thisPhone, signedInAt: now, lastUsedAt: now }] }),
  });

  /** `/requests/:request` becomes that request's address. */
  const pathTo = (pattern) => pattern.replace(/:(\w+)/, (_all, type) => ids[type]);
  return { server, lena, ids, pathTo };
}

/** Opens the small office on its lead's phone. */
export async function openOfficeAt(pattern, office = smallOffice()) {
  await signInEarlier(office.server, office.lena);
  await openApp(office.server, office.pathTo(pattern));
  return office;
}
