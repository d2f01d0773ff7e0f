import { searchBy } from '@/utils/searchBy';
import { TRANSACTION_LABELS } from '@domain/labels';
import { describeProperty } from '@domain/listings/describeListing';
import type { Listing } from '@domain/records/listing';
import type { Project } from '@domain/records/project';
import { searchText } from '@domain/text/search';

export const searchListings = searchBy((listing: Listing) =>
  searchText(
    listing.title,
    listing.addressText,
    describeProperty(listing),
    TRANSACTION_LABELS[listing.transactionType],
    listing.description,
  ),
);

export const searchProjects = searchBy(({ name, location, description }: Project) =>
  searchText(name, location, description),
);
