import { perRecord } from '@/utils/perRecord';
import { TRANSACTION_LABELS } from '@domain/labels';
import { describeProperty } from '@domain/listings/describeListing';
import type { Listing } from '@domain/records/listing';
import type { Project } from '@domain/records/project';
import { matcherFor, searchText } from '@domain/text/search';

function searchBy<Item extends object>(describe: (item: Item) => string) {
  const textOf = perRecord(describe);
  return (items: readonly Item[], query: string) => {
    if (!query.trim()) return items;
    const matches = matcherFor(query);
    return items.filter((item) => matches(textOf(item)));
  };
}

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
