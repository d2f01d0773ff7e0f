import type { listingFields, ListingStatus } from '../records/listing';
import type { TransactionType } from '../records/property';

export const LISTING_STATUS_LABELS: Record<ListingStatus, string> = {
  active: 'Active',
  reserved: 'Reserved',
  sold: 'Sold',
  rented: 'Rented',
  archived: 'Archived',
};

export const OFFER_LABELS: Record<TransactionType, string> = {
  sale: 'For sale',
  rental: 'To rent',
  other: 'On offer',
};

export const LISTING_FIELD_LABELS: Record<keyof typeof listingFields, string> = {
  title: 'Title',
  propertyType: 'Property type',
  transactionType: 'Transaction type',
  price: 'Price',
  currency: 'Currency',
  areaM2: 'Area (m²)',
  rooms: 'Rooms',
  addressText: 'Address',
  status: 'Status',
  description: 'Description',
  projectId: 'Project',
  customerId: 'Property owner',
  ownerId: 'Listing agent',
};
