import type { PropertyType, TransactionType } from './records/property';
import type { CustomerRequest, requestFields, RequestStatus } from './records/request';
import type { SourceKind } from './records/source';
import type { Role } from './records/user';

export const STATUS_LABELS: Record<RequestStatus, string> = {
  new: 'New',
  contacted: 'Contacted',
  appointment_set: 'Appointment set',
  offer: 'Offer',
  won: 'Won',
  lost: 'Lost',
};

export const TRANSACTION_LABELS: Record<TransactionType, string> = {
  sale: 'Sale',
  rental: 'Rental',
  other: 'Other',
};

export const PROPERTY_LABELS: Record<PropertyType, string> = {
  flat: 'Flat',
  house: 'House',
  land: 'Land',
  commercial: 'Commercial',
  other: 'Other',
};

export const SOURCE_LABELS: Record<SourceKind, string> = {
  phone: 'Phone call',
  walk_in: 'Walk-in',
  portal: 'Portal',
  social: 'Social',
  referral: 'Referral',
  other: 'Other',
};

export const SIDE_LABELS: Record<CustomerRequest['side'], string> = {
  seeking: 'Buyer or tenant',
  offering: 'Seller or landlord',
};

export const ROLE_LABELS: Record<Role, string> = { lead: 'Lead', agent: 'Agent' };

export const REQUEST_FIELD_LABELS: Record<keyof typeof requestFields, string> = {
  customerId: 'Customer',
  transactionType: 'Transaction type',
  side: 'Side',
  propertyType: 'Property type',
  budgetMin: 'Minimum budget',
  budgetMax: 'Maximum budget',
  currency: 'Currency',
  targetArea: 'Target area',
  minRooms: 'Minimum rooms',
  minAreaM2: 'Minimum size (m²)',
  source: 'Source',
  sourceId: 'Named source',
  campaignId: 'Campaign',
  listingId: 'Linked listing',
  assigneeId: 'Assigned agent',
  sharedWith: 'Shared with',
  status: 'Status',
  lostReason: 'Lost reason',
  description: 'Description',
  questionSetIds: 'Question sets',
  followUpAt: 'Next follow-up',
  closingPrice: 'Closing price',
  commission: 'Commission',
};

/** A seller or landlord has a price and a property, where a buyer has a budget and wishes. */
export const REQUEST_LABELS_BY_SIDE = {
  seeking: REQUEST_FIELD_LABELS,
  offering: {
    ...REQUEST_FIELD_LABELS,
    budgetMin: 'Minimum price',
    budgetMax: 'Asking price',
    targetArea: 'Location',
    minRooms: 'Rooms',
    minAreaM2: 'Size (m²)',
  },
};

export const FORMER_MEMBER = 'Former member';
