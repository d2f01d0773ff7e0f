import { isLead } from '@domain/access';
import { readArea, readBudget, readMoney, readRoomCount } from '../values/amounts';
import {
  readPropertyType,
  readRequestStatus,
  readSide,
  readSourceKind,
  readTransactionType,
} from '../values/choices';
import { splitList } from '../values/lists';
import {
  NOT_A_DATE,
  NOT_A_MEMBER,
  NOT_AN_AMOUNT,
  readCreatedAt,
  readCurrency,
} from './commonFields';
import type { Office } from './Office';
import type { ReadRow } from './Reading';
import { readLinkedCustomer } from './readPerson';
import type { RowReader } from './RowReader';

export const readRequest: ReadRow<'request'> = (row, office, id) => {
  const linked = readLinkedCustomer(row, office, id);
  const fields = {
    customerId: linked.customer?.id,
    ...readNeed(row, office),
    ...readOrigin(row, office),
    ...readPeople(row, office),
    ...readProgress(row, office),
  };
  return { fields, note: row.leftOver(), ...linked };
};

function readNeed(row: RowReader, office: Office) {
  const budget = row.read('budget', readBudget, NOT_AN_AMOUNT);
  return {
    transactionType: row.read('transactionType', readTransactionType),
    // "Vendor" or "Landlord" as the type tells the side too.
    side: row.read('side', readSide) ?? readSide(row.text('transactionType')),
    propertyType: row.read('propertyType', readPropertyType),
    budgetMin: row.read('budgetMin', readMoney, NOT_AN_AMOUNT) ?? budget?.min,
    budgetMax: row.read('budgetMax', readMoney, NOT_AN_AMOUNT) ?? budget?.max,
    currency: readCurrency(row, office, [
      'budget',
      'budgetMin',
      'budgetMax',
      'closingPrice',
      'commission',
    ]),
    targetArea: row.text('targetArea'),
    minRooms: row.read('minRooms', readRoomCount),
    minAreaM2: row.read('minAreaM2', readArea, 'is not a size'),
    description: row.text('description', '\n'),
  };
}

function readOrigin(row: RowReader, office: Office) {
  const { findSource, findCampaign, findListing } = office;
  const kind = row.read('source', (text) => findSource(text)?.kind ?? readSourceKind(text));
  const named =
    row.read('sourceId', findSource, 'is not one of your sources') ??
    findSource(row.text('source'));
  const listing =
    findListing(row.text('listingId')) ??
    row.read('listing', findListing, 'is not the title of exactly one listing');
  return {
    source: named?.kind ?? kind,
    sourceId: named?.id,
    campaignId: row.read('campaignId', findCampaign, 'is not one of your campaigns')?.id,
    listingId: listing?.id,
    createdAt: readCreatedAt(row, office),
  };
}

function readPeople(row: RowReader, { member, findMember }: Office) {
  const assigneeId = (row.read('assigneeId', findMember, NOT_A_MEMBER) ?? member).id;
  // As when logging a request for a colleague, an agent keeps sight of it.
  const sharedWith = isLead(member) || assigneeId === member.id ? [] : [member.id];
  for (const { header, value: cell } of row.values('sharedWith')) {
    for (const value of splitList(cell)) {
      const colleague = findMember(value);
      if (colleague) sharedWith.push(colleague.id);
      else row.setAside({ header, value }, NOT_A_MEMBER);
    }
  }
  return { assigneeId, sharedWith };
}

function readProgress(row: RowReader, office: Office) {
  const status = row.read('status', readRequestStatus);
  if (status !== 'lost') row.filled('lostReason').forEach((cell) => row.keep(cell));
  return {
    status,
    lostReason: row.text('lostReason'),
    followUpAt: row.read('followUpAt', office.readDate, NOT_A_DATE),
    closingPrice: row.read('closingPrice', readMoney, NOT_AN_AMOUNT),
    commission: row.read('commission', readMoney, NOT_AN_AMOUNT),
  };
}
