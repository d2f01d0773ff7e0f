import type { Slot, TransferKind } from '@domain/transfer/slots';

type Words = Partial<Record<Slot, string>>;

/** Added to the problem rows that a user downloads, and left out when they come back mended. */
export const PROBLEM_HEADER = 'Import problem';

// Whose number or address it is. An assistant's or an agent's is not the customer's.
const WHOSE =
  '(mobile|cell|business|home|work|office|primary|main|other|car|company|personal|private?|day(time)?|evening' +
  '|customer|client|contact|lead|owner|vendor|landlord|alt(ernat(iv)?e)?|second(ary)?|number|no|nr|value' +
  '|ad+res+(es?|i)?|geschaftlich|weiteres|bureau|domicile|autre|del? trabajo|particular|cep|is|ev|diger|numarasi)*';

const CONTACT: Words = {
  phones: `${WHOSE}((tele)?phones?|tel|mob(ile?)?|cell|landline|gsm|whatsapp|(mobil)?telefon(nummer|[uoe])?|handy|movil|portable|cep|contact n(o|umber))${WHOSE}`,
  email: `${WHOSE}(e?mails?|e posta|courriel|adresse de messagerie|(direccion de )?correo( electronico)?)${WHOSE}`,
};

const PERSON: Words = {
  name: '(full |display |contact |customer |client |lead |applicant )?name|contact|customer|client|applicant|adi? soyadi?|isim|musteri( adi)?|kunde',
  firstName: '(first|given|fore) name|first|vorname|prenom|nombre|nome|voornaam|adi?',
  middleName: '(middle|additional) name|weitere vornamen|deuxieme prenom|segundo nombre|ikinci ad',
  lastName: '(last|family|sur) name|last|nachname|nom|apellidos?|cognome|achternaam|soyadi?',
  company: '(company|organi[sz]ation)( name)?|firma|societe|empresa|organizacion|sirket',
  ...CONTACT,
  notes: 'notes?|comments?|remarks?|background|notizen|notas|not(lar)?',
};

const EVERY_KIND: Words = {
  createdAt: '(date )?(created|added)( at| on| date)?|first seen|kayit tarihi',
  skip: `${PROBLEM_HEADER.toLowerCase()}|(phone|email|address|website|relation|event|im) (label|type|display name)`,
};

const PROPERTY: Words = {
  transactionType:
    '(transaction|deal|listing|offer|inquiry|enquiry) type|transaction|purpose|for|(sale|buy)( or)? (rent|let)|looking to|islem( turu| tipi)?',
  propertyType: '(property|home|building) type|category|emlak (tipi|turu)|objektart',
  currency: 'currency( code)?|para birimi|wahrung|devise|moneda',
  status: '(lead |listing )?status|stage|durum',
  description: 'description|details|requirements?|message|summary|aciklama|beschreibung',
};

const AGENT = '(assigned |listing )?agent( name)?|assigned( to)?|assignee|negotiator|danisman';
const UNIT = '(m|sq m|sq ft|ft|square (met(er|re)s|feet|footage))';
const ROOMS = '(no of |number of )?((bed)?rooms?( count)?|beds?)|oda( sayisi)?|zimmer';

/** Headers as Google, Outlook (in several languages) and people write them, in lower-case letters. */
export const HEADER_WORDS: Record<TransferKind, Words> = {
  customer: {
    ...EVERY_KIND,
    // Outlook fills these in for every contact.
    skip: `${EVERY_KIND.skip}|photo|initials|priority|private|sensitivity`,
    ...PERSON,
    tags: 'tags?|labels?|groups?( membership)?|categor(y|ies|ias)|kategori(en|ler)|etiket(ler)?',
    ownerId: `(contact )?owner|${AGENT}`,
    doNotContact: 'do not (contact|call)|dnc|opt(ed)? out',
  },
  listing: {
    ...EVERY_KIND,
    ...PROPERTY,
    title: '(listing |property )?(title|name)|headline|property|(ilan )?basli[kg]i?|titel',
    price:
      '(asking |list(ing)? |sale |rental )?price|(monthly )?rent( pcm)?|amount|fiyat|kira|preis|prix|precio',
    areaM2: `(floor |living |gross )?(area|size|surface)${UNIT}?|${UNIT}|(brut|metrekare|alan)m?|(wohn)?flache`,
    rooms: ROOMS,
    livingRooms: '(living|reception) rooms?|receptions?|salon( sayisi)?',
    addressText: '(full |street |property )?address( line| text)?|street|location|adres(se)?',
    neighbourhood: 'neighbou?rhood|suburb|mahalle|semt',
    district: 'district|borough|ilce',
    city: 'city|town|il|sehir|stadt|ort|ville',
    postcode: 'post(al)? code|zip( code)?|plz',
    projectId: 'project( name)?|development|proje',
    ownerId: AGENT,
    name: '(owner|vendor|landlord|seller)( name)?|mal sahibi',
    ...CONTACT,
  },
  request: {
    ...EVERY_KIND,
    createdAt: `${EVERY_KIND.createdAt}|(inquiry |enquiry |request )?date|(date )?received|tarih|datum`,
    ...PERSON,
    ...PROPERTY,
    side: 'side|role|(customer|client) type',
    lostReason: '(lost|loss) reason|reason( lost)?',
    budgetMin: 'min(imum)? (budget|price)|(budget|price) (min(imum)?|from)',
    budgetMax: 'max(imum)? (budget|price)|(budget|price) (max(imum)?|to)',
    budget: '(budget|price)( range)?|butce',
    targetArea:
      '(target |preferred )?(area|location)s?|district|neighbou?rhood|city|town|bolge|semt',
    minRooms: `(min(imum)? )?(${ROOMS})`,
    minAreaM2: `(min(imum)? )?size${UNIT}?|min(imum)? area${UNIT}?|(area )?${UNIT}`,
    source: '(lead )?source|channel|kaynak|quelle',
    campaignId: 'campaign( name)?|kampanya',
    listing: 'listing|property',
    assigneeId: `${AGENT}|owner`,
    followUpAt: '(next )?follow up( date| at| on)?|next (contact|call)',
    closingPrice: '(closing|sold|final) price',
    commission: 'commission|fee|komisyon',
  },
};
