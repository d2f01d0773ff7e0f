import { REQUEST_FIELD_LABELS as REQUEST } from '../labels';

export const TRANSFER_KINDS = ['customer', 'listing', 'request'] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

const NAME_PARTS = {
  firstName: 'First name',
  middleName: 'Middle name',
  lastName: 'Last name',
  company: 'Company',
};

const EVERY_KIND = { createdAt: 'Date added', id: 'Keyturn ID', skip: 'Leave out' };

const LABELS = {
  customer: {
    name: 'Name',
    ...NAME_PARTS,
    phones: 'Phones',
    email: 'E-mail',
    tags: 'Tags',
    ownerId: 'Owner',
    doNotContact: 'Do not contact',
    notes: 'Notes',
    extra: 'Keep in a note',
    ...EVERY_KIND,
  },
  listing: {
    title: 'Title',
    transactionType: REQUEST.transactionType,
    propertyType: REQUEST.propertyType,
    price: 'Price',
    currency: REQUEST.currency,
    areaM2: 'Area (m²)',
    rooms: 'Rooms',
    livingRooms: 'Living rooms',
    addressText: 'Address',
    neighbourhood: 'Neighbourhood',
    district: 'District',
    city: 'City',
    postcode: 'Postcode',
    status: REQUEST.status,
    description: REQUEST.description,
    projectId: 'Project',
    ownerId: 'Agent',
    name: 'Property owner',
    phones: 'Owner’s phones',
    email: 'Owner’s e-mail',
    customerId: 'Keyturn customer ID',
    extra: 'Extra detail',
    ...EVERY_KIND,
  },
  request: {
    name: REQUEST.customerId,
    ...NAME_PARTS,
    phones: 'Phones',
    email: 'E-mail',
    transactionType: REQUEST.transactionType,
    side: REQUEST.side,
    propertyType: REQUEST.propertyType,
    status: REQUEST.status,
    lostReason: REQUEST.lostReason,
    budget: 'Budget',
    budgetMin: REQUEST.budgetMin,
    budgetMax: REQUEST.budgetMax,
    currency: REQUEST.currency,
    targetArea: REQUEST.targetArea,
    minRooms: REQUEST.minRooms,
    minAreaM2: REQUEST.minAreaM2,
    source: REQUEST.source,
    sourceId: REQUEST.sourceId,
    campaignId: REQUEST.campaignId,
    listing: REQUEST.listingId,
    assigneeId: REQUEST.assigneeId,
    sharedWith: REQUEST.sharedWith,
    followUpAt: REQUEST.followUpAt,
    closingPrice: REQUEST.closingPrice,
    commission: REQUEST.commission,
    description: REQUEST.description,
    notes: 'Notes',
    customerId: 'Keyturn customer ID',
    listingId: 'Keyturn listing ID',
    extra: 'Keep in a note',
    ...EVERY_KIND,
  },
};

/** What a column of a file can stand for. */
export type Slot = { [Kind in TransferKind]: keyof (typeof LABELS)[Kind] }[TransferKind];

/** Each kind's slots, by the names that the app shows and that exports use as headers. */
const SLOT_LABELS: Record<TransferKind, Partial<Record<Slot, string>>> = LABELS;

export const slotsOf = (kind: TransferKind) => Object.keys(LABELS[kind]) as Slot[];

export const slotLabel = (kind: TransferKind, slot: Slot) => SLOT_LABELS[kind][slot] ?? slot;
