import { edits } from '@domain/sync/edits';
import { HOUR, MINUTE, toInstant } from '@domain/time';

const STATUSES = ['new', 'contacted', 'appointment_set', 'offer', 'won', 'lost'];
const PHONES = ['+447700900001', '+447700900002', '+447700900003'];
const QUESTION_IDS = ['budget', 'timing'];

/**
 * For each type that devices write: how often it is chosen, the `fixed` fields of a new record,
 * groups of `fields` that are set together, of which a new record needs the first, and its `lists`.
 */
function recipes({ dice, now, word, any }) {
  const maybe = (type) => (dice.chance(0.8) && any(type)) || null;
  const flag = () => dice.chance(0.5);
  const sum = () => dice.int(1, 9) * 1000;
  const moment = () => toInstant(now + dice.int(-90, 90) * MINUTE);
  const oneOf = (kind, field, types) => {
    const type = dice.pick(types);
    return { [kind]: type, [field]: any(type) };
  };
  return {
    customer: {
      weight: 3,
      fields: [
        () => ({ name: word() }),
        () => ({ ownerId: any('user') }),
        () => ({ doNotContact: flag() }),
      ],
      lists: { tags: () => dice.pick(['cash', 'chain', 'vip']), phones: () => dice.pick(PHONES) },
      rarely: () => ({ mergedIntoId: any('customer') }),
    },
    request: {
      weight: 12,
      fields: [
        () => ({ customerId: any('customer'), transactionType: dice.pick(['sale', 'rental']) }),
        () => ({ description: word() }),
        () => ({ description: word() }),
        () => ({ assigneeId: any('user') }),
        () => ({ assigneeId: any('user') }),
        (status = dice.pick(STATUSES)) => ({
          status,
          lostReason: status === 'lost' ? word() : null,
        }),
        () => ({ status: dice.pick(['offer', 'won']), lostReason: null }),
        () => ({ budgetMin: sum() }),
        () => ({ budgetMax: sum() }),
        () => ({ campaignId: maybe('campaign'), listingId: maybe('listing') }),
        () => ({ followUpAt: moment(), sourceId: maybe('source') }),
      ],
      lists: { sharedWith: () => any('user') },
    },
    note: {
      weight: 4,
      fixed: () => ({
        ...oneOf('parentType', 'parentId', ['request', 'request', 'customer']),
        callOutcome: dice.pick([null, null, 'reached']),
      }),
      fields: [() => ({ text: word() })],
    },
    answer: {
      weight: 3,
      fixed: () => ({
        requestId: any('request'),
        questionSetId: any('questionSet'),
        questionId: dice.pick(QUESTION_IDS),
      }),
      fields: [() => ({ value: word() })],
    },
    appointment: {
      weight: 3,
      fixed: () => ({ requestId: any('request') }),
      fields: [
        (startAt = moment()) => ({ startAt, endAt: toInstant(Date.parse(startAt) + HOUR) }),
        () => ({ outcome: dice.pick(['planned', 'held', 'held', 'no_show', 'cancelled']) }),
        () => ({ place: word(), listingId: maybe('listing') }),
      ],
    },
    task: {
      weight: 3,
      fields: [
        () => ({ title: word(), dueAt: moment() }),
        () => ({ done: flag() }),
        () => ({ assigneeId: any('user') }),
        () => ({ requestId: maybe('request') }),
      ],
    },
    listing: {
      weight: 2,
      fields: [
        () => ({ title: word(), transactionType: 'sale', price: sum() }),
        () => ({ projectId: maybe('project') }),
        () => ({ customerId: maybe('customer'), ownerId: any('user') }),
      ],
    },
    project: { fields: [() => ({ name: word() }), () => ({ ownerId: any('user') })] },
    image: {
      fixed: () => oneOf('ownerType', 'ownerId', ['listing', 'project']),
      fields: [() => ({ position: dice.int(0, 1e6) })],
    },
    campaign: { fields: [() => ({ name: word() }), () => ({ active: flag() })] },
    source: { fields: [() => ({ name: word() }), () => ({ active: flag() })] },
    questionSet: {
      fields: [
        () => ({
          name: word(),
          questions: QUESTION_IDS.map((id) => ({ id, text: word(), type: 'text', options: [] })),
        }),
      ],
    },
    notification: { isGiven: true, fields: [() => ({ readAt: moment() })] },
    user: {
      weight: 2,
      isGiven: true,
      fields: [() => ({ role: dice.pick(['lead', 'agent']) }), () => ({ name: word() })],
    },
    team: {
      isGiven: true,
      fields: [
        () => ({ name: word() }),
        () => ({ timeZone: dice.pick(['Europe/London', 'Asia/Tokyo']) }),
      ],
      lists: { outOfRotation: () => any('user') },
    },
  };
}

export const EDITED_TYPES = Object.keys(recipes({}));

/** An edit of what one tab shows, deleted records included. It may well break a rule. */
export function randomEdit(world, records, forced = {}) {
  const { dice, teamId, server } = world;
  // Ids that the server made up differ from run to run, so they decide no order.
  const any = (type) => {
    const held = records.where(type, 'teamId', teamId).map(({ id }) => id);
    const ids = type === 'questionSet' ? held.filter((id) => world.created.has(id)) : held;
    return dice.pick(ids.sort());
  };
  const all = recipes({ dice, any, now: server.now, word: () => `w${dice.int(0, 1e9)}` });
  const type =
    forced.type ??
    dice.pick(EDITED_TYPES.flatMap((name) => Array(all[name].weight ?? 1).fill(name)));
  const { fixed, fields, lists, rarely, isGiven } = all[type];

  const id = forced.type ? undefined : any(type);
  if (!id || (!isGiven && dice.chance(fixed ? 0.45 : 0.12))) {
    const groups = fields.filter((_group, index) => index === 0 || dice.chance(0.3));
    const set = Object.assign({}, fixed?.(), ...groups.map((group) => group()), forced.set);
    const edit = edits.create(type, dice.id(), set);
    world.created.add(edit.recordId);
    return edit;
  }
  if (records.get(type, id).deletedAt && dice.chance(0.7)) return edits.restore(type, id);
  if (dice.chance(0.1)) return edits.delete(type, id);
  if (rarely && dice.chance(0.2)) return edits.update(type, id, rarely());
  if (lists && dice.chance(0.35)) {
    const [field, element] = dice.pick(Object.entries(lists));
    const value = element();
    const isHeld = records.get(type, id)[field].includes(value);
    return edits[dice.chance(isHeld ? 0.8 : 0.2) ? 'remove' : 'add'](type, id, {
      [field]: [value],
    });
  }
  return edits.update(type, id, dice.pick(fields)());
}
