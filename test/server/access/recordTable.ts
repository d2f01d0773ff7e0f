/** Marks what is for the people on a request or task, and what is for the team. */
export const PRIVATE = 'Hush-hush';
export const INTERNAL = 'In-house';

const NOBODY = [];
const LEADS = ['lead'];
const OWNERS = ['assignee', ...LEADS];
export const ON_THE_REQUEST = ['shared', ...OWNERS];
export const THE_TEAM = ['colleague', ...ON_THE_REQUEST];

const who = (sees, creates, edits, deletes) => ({ sees, creates, edits, deletes });
const setByLeads = who(THE_TEAM, LEADS, LEADS, LEADS);
const named = { fields: () => ({ name: INTERNAL }), edit: { name: `${INTERNAL} too` } };
const titled = (title) => ({ title: `${title} too` });

/**
 * Who may do what to a record that the assignee made, or a lead where only leads may. `fields`
 * makes one from the ids of those above it, and fills in every link.
 */
export const RECORDS = {
  team: { ...who(THE_TEAM, NOBODY, LEADS, NOBODY), ...named },
  user: { ...who(THE_TEAM, NOBODY, ['assignee'], NOBODY), ...named },
  campaign: { ...setByLeads, ...named },
  source: { ...setByLeads, ...named },
  questionSet: {
    ...setByLeads,
    ...named,
    fields: () => ({ name: INTERNAL, questions: [{ id: 'why', text: 'Why?', type: 'text' }] }),
  },
  customer: { ...who(THE_TEAM, THE_TEAM, THE_TEAM, OWNERS), ...named },
  project: { ...who(THE_TEAM, THE_TEAM, OWNERS, OWNERS), ...named },
  listing: {
    ...who(THE_TEAM, THE_TEAM, OWNERS, OWNERS),
    fields: (ids) => ({
      title: INTERNAL,
      transactionType: 'sale',
      price: 1000,
      projectId: ids.project,
      customerId: ids.customer,
    }),
    edit: titled(INTERNAL),
  },
  image: {
    ...who(THE_TEAM, OWNERS, OWNERS, OWNERS),
    fields: (ids) => ({ ownerType: 'listing', ownerId: ids.listing }),
    edit: { position: 2 },
  },
  request: {
    ...who(ON_THE_REQUEST, THE_TEAM, ON_THE_REQUEST, OWNERS),
    fields: (ids) => ({
      description: PRIVATE,
      transactionType: 'sale',
      customerId: ids.customer,
      assigneeId: ids.user,
      sharedWith: [ids.user],
      sourceId: ids.source,
      campaignId: ids.campaign,
      listingId: ids.listing,
      questionSetIds: [ids.questionSet],
    }),
    edit: { targetArea: PRIVATE },
  },
  note: {
    ...who(ON_THE_REQUEST, ON_THE_REQUEST, ['assignee'], OWNERS),
    fields: (ids) => ({ parentType: 'request', parentId: ids.request, text: PRIVATE }),
    edit: { text: `${PRIVATE} too` },
  },
  answer: {
    ...who(ON_THE_REQUEST, ON_THE_REQUEST, ON_THE_REQUEST, OWNERS),
    fields: (ids) => ({
      requestId: ids.request,
      questionSetId: ids.questionSet,
      questionId: 'why',
      value: PRIVATE,
    }),
    edit: { value: PRIVATE },
  },
  appointment: {
    ...who(ON_THE_REQUEST, ON_THE_REQUEST, ON_THE_REQUEST, OWNERS),
    fields: (ids) => ({
      requestId: ids.request,
      listingId: ids.listing,
      startAt: '2099-01-01T10:00:00Z',
      endAt: '2099-01-01T11:00:00Z',
    }),
    edit: { feedback: PRIVATE },
  },
  task: {
    ...who(OWNERS, ON_THE_REQUEST, OWNERS, OWNERS),
    fields: (ids) => ({ title: PRIVATE, requestId: ids.request, assigneeId: ids.user }),
    edit: titled(PRIVATE),
  },
  historyEvent: {
    ...who(ON_THE_REQUEST, NOBODY, NOBODY, NOBODY),
    fields: (ids) => ({ requestId: ids.request, kind: 'edited', payload: {} }),
    edit: { kind: 'edited' },
  },
  leagueScore: {
    ...who(THE_TEAM, NOBODY, NOBODY, NOBODY),
    fields: (ids) => ({ userId: ids.user, month: '2099-01', points: 999 }),
    edit: { points: 999 },
  },
  notification: {
    ...who(['assignee'], NOBODY, ['assignee'], ['assignee']),
    fields: (ids) => ({ recipientId: ids.user, kind: 'note', title: 'Forged', path: '/' }),
    edit: { readAt: '2030-01-01T10:00:00Z' },
  },
};

/** Fields that fewer people may change than may edit their record. */
export const GUARDED_FIELDS = [
  ['request', 'assigneeId', (cast) => cast.assignee.id, OWNERS],
  ['request', 'sharedWith', (cast) => [cast.shared.id], OWNERS],
  ['customer', 'ownerId', (cast) => cast.assignee.id, OWNERS],
  ['user', 'role', () => 'agent', LEADS],
];
