import type { IconName } from '@/components/Icon';
import type { Look } from '@/components/Look';
import type { ListingStatus } from '@domain/records/listing';
import type { PropertyType } from '@domain/records/property';

export const LISTING_STATUS_LOOK: Record<ListingStatus, Look> = {
  active: { icon: 'checkmark-circle', tone: 'green' },
  reserved: { icon: 'bookmark', tone: 'yellow' },
  sold: { icon: 'ribbon', tone: 'blue' },
  rented: { icon: 'key', tone: 'purple' },
  archived: { icon: 'archive', tone: 'grey' },
};

export const PROPERTY_ICONS: Record<PropertyType, IconName> = {
  flat: 'business',
  house: 'home',
  land: 'map',
  commercial: 'storefront',
  other: 'key',
};
