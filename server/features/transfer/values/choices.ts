import type { Listing } from '@domain/records/listing';
import type { PropertyType, TransactionType } from '@domain/records/property';
import type { CustomerRequest, RequestStatus } from '@domain/records/request';
import type { SourceKind } from '@domain/records/source';
import { byWords } from './words';

export const readTransactionType = byWords<TransactionType>({
  sale: '(for |re)?sales?|(to )?(buy|sell)(er|ing)?|purchase|vendor|satilik|satis|(ver)?kauf|vente|venta',
  rental:
    '(for |to )?(rent(als?|er|ing)?|let(tings?)?|lease)|tenant|landlord|kira(lik)?|miete|alquiler',
  other: 'other',
});

export const readPropertyType = byWords<PropertyType>({
  flat: 'flat|apartment|apt|condo(minium)?|studio|penthouse|maisonette|daire|wohnung|appartement|piso',
  house:
    '(town|(semi )?detached |terraced )?house|(semi )?detached|terraced?|single family|villa|bungalow|cottage|(mustakil )?ev|haus|maison|casa',
  land: 'land|plot|lot|arsa|tarla|grundstuck|terrain|terreno',
  commercial: 'commercial|office|shop|retail|warehouse|industrial|is yeri|dukkan|ofis|gewerbe|buro',
  other: 'other',
});

export const readListingStatus = byWords<Listing['status']>({
  active: 'active|available|(on the )?market|for (sale|rent)|to let|aktif',
  reserved: 'reserved|under (offer|contract)|pending|sold stc|sstc|(let|sale) agreed|rezerve',
  sold: 'sold|satildi|verkauft',
  rented: 'rented|let|leased|kiralandi|vermietet',
  archived: 'archived?|withdrawn|expired|inactive|off market|pasif',
});

export const readRequestStatus = byWords<RequestStatus>({
  new: 'new( lead)?|open|yeni|neu',
  contacted: 'contacted|called|in progress|qualified|arandi',
  appointment_set: '(appointment|viewing|showing|meeting)( set| booked| scheduled)?|randevu',
  offer: '(under )?offer( made)?|negotiat(ion|ing)|teklif',
  won: '(closed )?won|sold|rented|completed|kazanildi',
  lost: '(closed )?lost|dead|not interested|kaybedildi',
});

export const readSide = byWords<CustomerRequest['side']>({
  seeking: 'seeking|buyer( or tenant)?|(to )?buy(ing)?|tenant|renter|applicant|alici|kiraci',
  offering: 'offering|seller( or landlord)?|(to )?sell(ing)?|vendor|landlord|owner|satici',
});

export const readSourceKind = byWords<SourceKind>({
  phone: '(tele)?phone( call)?|call|telefon',
  walk_in: 'walk in|office|branch',
  portal: 'portal|rightmove|zoopla|zillow|idealista|sahibinden|immoscout',
  social: 'social( media)?|facebook|instagram|tiktok|linkedin',
  referral: 'referral|referred|recommendation|word of mouth|referans',
  other: 'other',
});

const readAnswer = byWords({ yes: 'y(es)?|true|x|evet|ja', no: 'no?|false|hayir|nein' });

export function readYesOrNo(text: string) {
  const answer = readAnswer(text.replace(/^1$/, 'yes').replace(/^0$/, 'no'));
  return answer && answer === 'yes';
}
