import { edits } from '@domain/sync/edits';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import iconv from 'iconv-lite';
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import readXlsxFile from 'read-excel-file/node';
import writeXlsxFile from 'write-excel-file/node';
import { fileForm } from '../support/fileForm';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();
const { lead: reader } = await openOffice(server);

const lines = (...rows) => rows.join('\r\n');
const preview = (content, kind = 'customer', choices = undefined) =>
  reader.ok(`/imports/preview?kind=${kind}`, fileForm(content, choices));
const fieldsIn = async (...file) => (await preview(...file)).rows.map(({ fields }) => fields);
const importAs = (person, kind, content, choices = undefined) =>
  person.ok(`/imports?kind=${kind}`, fileForm(content, choices));

describe('reading files', () => {
  const ZOE = { name: 'Zoë Weiß', phones: ['+447700900123'], email: 'zoe@example.com' };
  const CLEAN = lines('Name,Phone,Email', 'Zoë Weiß,07700 900123,zoe@example.com');

  test.each([
    ['semicolons under a title', `Contacts, spring\n\n${CLEAN.replaceAll(',', ';')}\n;;\n`],
    ['tabs in UTF-16', iconv.encode(CLEAN.replaceAll(',', '\t'), 'utf16', { addBOM: true })],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['a Windows code page', iconv.encode(CLEAN, 'windows-1252')],
    [
      'padding and capitals',
      ' NAME , PHONE ,E-MAIL,NOTES\n Zoë Weiß , 7700900123 , ZOE@example.com ',
    ],
    ['a phone turned into a number', CLEAN.replace('07700 900123', '4.47700900123E+11')],
    [
      'German Outlook',
      'Vorname,Nachname,Mobiltelefon,E-Mail-Adresse\nZoë,Weiß,447700900123.0,zoe@example.com',
    ],
    [
      'a vCard 4',
      lines(
        'BEGIN:VCARD',
        'VERSION:4.0',
        'N:Weiß;Zoë;;;',
        'TEL;VALUE=uri:tel:+44-7700-900123',
        'EMAIL:zoe@example.com',
        'END:VCARD',
      ),
    ],
  ])('%s reads like a clean file', async (_name, content) => {
    expect((await preview(content)).rows).toMatchObject([
      { fields: ZOE, problems: [], note: null },
    ]);
  });

  test('Google’s and Outlook’s columns need no work, and what fits no field is noted', async () => {
    const google = await preview(
      lines(
        'Name,Given Name,Family Name,Group Membership,E-mail 1 - Value,Phone 1 - Type,Phone 1 - Value,Phone 2 - Type,Phone 2 - Value',
        'Dr Ann Lee,Ann,Lee,* myContacts ::: VIP,a@example.com ::: b@example.com,Mobile,07700 900123 x12 ::: 4.47701E+11,Work Fax,0117 496 0001',
      ),
    );
    expect(google.rows).toMatchObject([
      {
        fields: {
          name: 'Dr Ann Lee',
          phones: ['+447700900123'],
          email: 'a@example.com',
          tags: ['VIP'],
        },
        problems: [expect.stringContaining('4.47701E+11')],
      },
    ]);
    for (const kept of ['x12', '4.47701E+11', 'b@example.com', 'Work Fax: 0117 496 0001']) {
      expect(google.rows[0].note).toContain(kept);
    }
    expect(
      await fieldsIn(
        'First Name,Company,Business Fax,Business Phone,Categories\n,Acme,01174960001,01174960002,A;B',
      ),
    ).toMatchObject([{ name: 'Acme', phones: ['+441174960002'], tags: ['A', 'B'] }]);
  });

  test('cards from phones read with their odd line ends, groups, photos and encodings', async () => {
    const cards = [
      [
        'VERSION:3.0',
        'FN:Lee\\, Ann',
        'item1.TEL:0117 496 0002',
        'TEL;type=FAX:0117 496 0001',
        'TEL;type=pref:07700 900123',
        'PHOTO;ENCODING=b:AAAA',
        ' BBBB=',
      ],
      [
        'VERSION:2.1',
        'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=C3=91u=\r\n=C3=B1ez',
        'ORG;ENCODING=QUOTED-PRINTABLE:=41=\r\n',
        'TEL;CELL:1234',
      ],
      ['VERSION:2.1', 'EMAIL;PREF:only@example.com', 'CATEGORIES:My Contacts'],
    ];
    const { rows } = await preview(
      cards.flatMap((card) => ['BEGIN:VCARD', ...card, 'END:VCARD']).join('\r\r\n'),
    );
    expect(rows).toMatchObject([
      {
        fields: { name: 'Lee, Ann', phones: ['+447700900123', '+441174960002'] },
        note: 'Fax: 0117 496 0001',
      },
      { fields: { name: 'Ñuñez', phones: [] }, note: 'Phone: 1234\nCompany: A' },
      { fields: { name: 'only@example.com', tags: [] } },
    ]);
  });

  test('columns and the character set can be chosen', async () => {
    const file = iconv.encode('Ayşe Işık;07700 900123', 'windows-1254');
    const choices = { charset: 'windows-1254', columns: { 0: 'name', 1: 'phones' } };
    expect(await fieldsIn(file, 'customer', choices)).toMatchObject([
      { name: 'Ayşe Işık', phones: ZOE.phones },
    ]);
  });

  test('listings take a made-up title, two room columns and one value for a missing column', async () => {
    const file = lines(
      'district;neighborhood;room;living room;area (m2);floor;price',
      ' Kadıköy ; Moda ;2;1;85,5;3;1.250,50 TL',
    );
    expect((await preview(file, 'listing')).rows).toMatchObject([
      { outcome: 'refused', fields: { price: 1250.5 }, problems: ['Transaction type required'] },
    ]);
    expect(
      await fieldsIn(file, 'listing', { values: { transactionType: 'rental' } }),
    ).toMatchObject([
      {
        title: '2+1 property in Moda, Kadıköy',
        transactionType: 'rental',
        rooms: '2+1',
        areaM2: 85.5,
        currency: 'TRY',
        description: 'floor: 3',
      },
    ]);
  });

  test('a workbook’s fitting sheet is read, with its numbers and dates', async () => {
    const data = [
      ['Client', 'Mobile', 'Type', 'Budget', 'Date'],
      ['Ann Lee', 7700900123, 'Buy', 1234.567, new Date('2024-07-02')],
    ];
    const file = await writeXlsxFile([
      { sheet: 'Read me', data: [['Prepared for the move']] },
      { sheet: 'Leads', data, dateFormat: 'dd/mm/yyyy' },
    ]).toBuffer();
    expect(await preview(file, 'request')).toMatchObject({
      sheet: 'Leads',
      rows: [
        {
          customer: { phones: ZOE.phones },
          fields: {
            transactionType: 'sale',
            budgetMax: 1234.57,
            createdAt: '2024-07-02T08:00:00.000Z',
          },
        },
      ],
    });
  });

  test('day or month first is asked, unless another date settles it', async () => {
    const file = lines('Name,Created', 'Ann,03/02/2024');
    expect((await preview(file)).openDate).toBe('03/02/2024');
    expect((await reader.call('/imports?kind=customer', fileForm(file))).body.field).toBe(
      'dateOrder',
    );
    const [asked] = await fieldsIn(file, 'customer', { dateOrder: 'monthFirst' });
    const [settled] = await fieldsIn(`${file}\nBob,25/02/2024`);
    expect([asked.createdAt, settled.createdAt]).toEqual([
      '2024-03-02T09:00:00.000Z',
      '2024-02-03T09:00:00.000Z',
    ]);
  });

  test.each([
    [
      'a picture',
      Buffer.from(`89504e470d0a1a0a${'0000000d01e0ff02'.repeat(40)}`, 'hex'),
      /not a CSV/,
    ],
    ['a PDF', '%PDF-1.7\n1 0 obj', /not a CSV/],
    ['a broken archive', 'PK\x03\x04 and no more', /not a CSV/],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /\.xls\)/],
    ['an empty file', '', /holds no customers/],
    ['an unclosed quote', 'Name,Phone\n"Ann,1\nBob,2', /Row 2/],
    ['too many rows', `Name\n${'Ann Lee Ray\n'.repeat(100_001)}`, /100,000 rows/],
  ])('%s is refused with the cause', async (_name, content, cause) => {
    const { status, body } = await reader.call('/imports?kind=customer', fileForm(content));
    expect([status, body.message]).toEqual([400, expect.stringMatching(cause)]);
  });

  test('a runaway cell or a garbled card spoils only itself', async () => {
    const { rows } = await preview(`Name,Phone\nAnn,1${' '.repeat(60_000)}2`);
    expect(rows).toMatchObject([{ outcome: 'new', problems: [expect.stringContaining('phone')] }]);
    const cards = ['FN;VALUE-OF=1:Ann', 'FN:Bob'].map((name) => `BEGIN:VCARD\n${name}\nEND:VCARD`);
    expect((await preview(lines(...cards))).counts).toMatchObject({ refused: 1, new: 1 });
  });

  test('neither a preview nor a bad call stores anything', async () => {
    expect((await reader.call('/imports?kind=customer', {})).status).toBe(400);
    expect((await reader.call('/imports?kind=task', fileForm(CLEAN))).status).toBe(400);
    expect(await reader.list('customer')).toEqual([]);
  });
});

describe('importing', () => {
  test('requests obey the rules, reuse customers, and earn no points and no alerts', async () => {
    const {
      lead,
      agents: [tom],
    } = await openOffice(server, ['Tom Agent']);
    const annId = await lead.create('customer', { name: 'Ann Lee', phones: ['+447700900123'] });
    const file = lines(
      'Customer,Phone,Transaction type,Status,Budget,Agent,Campaign',
      'ann lee,07700 900123,Sale,Won,200-250k,Tom Agent,Radio',
      'Bob Ray,07700 900124,To let,New,€900 pcm,,',
      'Bob Ray,07700 900124,Sale,New,,,',
      'Cy Lost,,Sale,Lost,,,',
      'Di Odd,,Sale,New,500k - 300k,,',
    );
    const { counts, problemRows } = await importAs(lead, 'request', file);
    expect(counts).toMatchObject({ new: 3, refused: 2 });
    expect(problemRows).toMatch(/Cy Lost.*Reason required\r\nDi Odd.*Minimum budget cannot/);
    expect(await lead.list('customer')).toHaveLength(2);

    const { records } = await tom.pull();
    expect(records.request).toMatchObject([
      { customerId: annId, budgetMin: 200_000, budgetMax: 250_000 },
    ]);
    expect(records.note).toMatchObject([{ text: 'Campaign: Radio' }]);
    expect([records.notification, records.leagueScore]).toEqual([undefined, undefined]);

    const mended = await importAs(lead, 'request', problemRows, {
      values: { lostReason: 'Unknown' },
    });
    expect(mended.counts).toMatchObject({ new: 1, refused: 1 });
    expect((await importAs(lead, 'request', file)).counts).toMatchObject({ new: 0, known: 4 });
  });

  test('equal rows are all imported, once', async () => {
    const { lead } = await openOffice(server);
    const file = lines('Title,For,Price', 'Garage,Rent,90', 'Garage,Rent,90');
    expect((await importAs(lead, 'listing', file)).counts).toMatchObject({ new: 2 });
    expect((await importAs(lead, 'listing', file)).counts).toMatchObject({ new: 0, known: 2 });
  });

  test('a failure half-way leaves nothing', async () => {
    const quiet = server.site.log;
    quiet.level = 'silent';
    await sql`alter table customers add check (name <> 'Person 550')`.execute(server.context.db);
    const names = Array.from({ length: 600 }, (_, index) => `Person ${index}`);
    const { status } = await reader.call(
      '/imports?kind=customer',
      fileForm(lines('Name', ...names)),
    );
    quiet.level = 'error';
    expect([status, await reader.list('customer')]).toEqual([500, []]);
  });

  test('undo spares what was worked on, and is for the importer or a lead', async () => {
    const {
      lead,
      agents: [tom],
    } = await openOffice(server, ['Tom']);
    const file = lines(
      'Name,Type,Notes',
      'Edited,Sale',
      'Noted,Sale',
      'Tagged,Sale',
      'Untouched,Sale,Old note',
    );
    const { id } = await importAs(lead, 'request', file);
    const { records } = await lead.pull();
    const customerId = (name) => records.customer.find((customer) => customer.name === name).id;
    const requestId = (name) =>
      records.request.find((request) => request.customerId === customerId(name)).id;
    await lead.apply(
      edits.update('request', requestId('Edited'), { status: 'contacted' }),
      edits.add('customer', customerId('Tagged'), { tags: ['VIP'] }),
    );
    await lead.create('note', {
      parentType: 'request',
      parentId: requestId('Noted'),
      text: 'Rang',
    });

    expect((await tom.call(`/imports/${id}/undo`, {})).status).toBe(404);
    expect(await tom.ok('/imports')).toEqual({ imports: [] });
    expect(await lead.ok(`/imports/${id}/undo`, {})).toEqual({ removed: 2, kept: 2 });
    expect((await lead.list('customer')).map(({ name }) => name).sort()).toEqual([
      'Edited',
      'Noted',
      'Tagged',
    ]);
    expect((await importAs(lead, 'request', file)).counts).toMatchObject({ new: 2, known: 2 });
  });
});

describe('exporting', async () => {
  const KINDS = ['customer', 'listing', 'request'];
  const {
    lead,
    agents: [tom],
  } = await openOffice(server, ['Tom']);
  const customerId = await lead.create('customer', {
    name: '=1+1 "Şükrü"; Öz',
    phones: ['+447700900123', '+905321234567'],
    email: 's@example.com',
    tags: ['Cash, ready', 'VIP'],
    doNotContact: true,
  });
  await lead.create('note', {
    parentType: 'customer',
    parentId: customerId,
    text: '- rang\n- no answer',
  });
  const property = {
    customerId,
    transactionType: 'rental',
    propertyType: 'flat',
    currency: 'EUR',
    description: "'@home",
  };
  const listingId = await lead.create('listing', {
    ...property,
    title: 'Loft',
    price: 1250.5,
    areaM2: 61.25,
    rooms: '2+1',
    addressText: '1 High St',
    status: 'reserved',
  });
  await lead.create('request', {
    ...property,
    listingId,
    side: 'offering',
    status: 'lost',
    lostReason: 'Price',
    budgetMin: 0,
    budgetMax: 1500,
    minRooms: 2,
    source: 'walk_in',
    targetArea: 'Moda',
    followUpAt: '2030-07-01T13:30:00.000Z',
  });

  const contentsOf = async (person, kind) =>
    sortBy(await person.list(kind), 'id').map((record) => ({
      ...omit(record, 'teamId', 'ownerId', 'assigneeId', 'creatorId', 'importId', 'updatedAt'),
      createdAt: record.createdAt.slice(0, 19),
    }));

  test.each(['csv', 'xlsx'])('a %s export imports back unchanged', async (format) => {
    const { lead: newcomer } = await openOffice(server);
    for (const kind of KINDS) {
      const file = await lead.ok('/exports', { kind, format });
      expect((await importAs(lead, kind, file)).counts).toMatchObject({ new: 0, known: 1 });
      expect((await importAs(newcomer, kind, file)).counts).toMatchObject({ new: 1, warned: 0 });
      expect(await contentsOf(newcomer, kind)).toEqual(await contentsOf(lead, kind));
    }
    expect(await newcomer.list('note')).toMatchObject([{ text: '- rang\n- no answer' }]);
  });

  test('no cell runs as a formula, and plus signs stay', async () => {
    const exported = (format) => lead.ok('/exports', { kind: 'customer', format });
    expect(String(await exported('csv'))).toMatch(
      /^\ufeffName.*\r\n"'=1\+1 .*","'\+447700900123, /,
    );
    const [{ data }] = await readXlsxFile(await exported('xlsx'));
    expect(data[1].slice(0, 2)).toEqual(['=1+1 "Şükrü"; Öz', '+447700900123, +905321234567']);
    const { name, phones, email, tags } = await lead.get('customer', customerId);
    expect(await fieldsIn(await exported('vcf'))).toMatchObject([{ name, phones, email, tags }]);
  });

  test('an agent exports only what they own, and nobody another team’s', async () => {
    const ids = [customerId, await tom.create('customer', { name: 'Tom’s own' })];
    const order = { kind: 'customer', format: 'csv', ids };
    expect(await fieldsIn(await tom.ok('/exports', order))).toMatchObject([{ name: 'Tom’s own' }]);
    expect(
      String(await reader.ok('/exports', order))
        .trim()
        .split('\n'),
    ).toHaveLength(1);
    expect(String(await tom.ok('/exports', { kind: 'request', format: 'csv' }))).not.toContain(
      'Moda',
    );
  });
});
