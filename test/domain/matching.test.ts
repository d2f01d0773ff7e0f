import { listingsFor, matchOf, requestsFor } from '@domain/listings/matching';
import { movePhoto } from '@domain/listings/movePhoto';
import fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import { expect, test } from 'vitest';

const SHARED = { transactionType: 'sale', propertyType: 'flat', currency: 'GBP', deletedAt: null };

const request = (fields = {}) => ({
  ...SHARED,
  ...{ customerId: 'buyer', side: 'seeking', status: 'new', budgetMin: null, budgetMax: null },
  ...{ targetArea: null, minRooms: null, minAreaM2: null },
  ...fields,
});

const listing = (fields = {}) => ({
  ...SHARED,
  ...{ customerId: null, status: 'active', title: 'Flat', price: 300_000 },
  ...{ addressText: '', rooms: null, areaM2: null },
  ...fields,
});

test.each([
  [{ budgetMin: 300_000, budgetMax: 300_000 }, {}, 'fits'],
  [{ budgetMin: 300_000.01 }, {}, 'no'],
  [{ budgetMax: 300_000 }, { price: 300_000.01 }, 'near'],
  [{ budgetMax: 300_000 }, { price: 330_000 }, 'near'],
  [{ budgetMax: 1150.7 }, { price: 1265.77 }, 'near'],
  [{ budgetMax: 300_000 }, { price: 330_000.01 }, 'no'],
  [{ budgetMax: 0 }, {}, 'no'],
  [{ budgetMax: 900_000, currency: 'EUR' }, {}, 'no'],
  [{ currency: 'EUR' }, {}, 'fits'],
  [{ transactionType: 'rental' }, {}, 'no'],
  [{ propertyType: 'house' }, {}, 'no'],
  [{ propertyType: 'other' }, {}, 'fits'],
  [{ side: 'offering' }, {}, 'no'],
  [{ status: 'won' }, {}, 'no'],
  [{}, { status: 'reserved' }, 'no'],
  [{}, { customerId: 'buyer' }, 'no'],
  [{ targetArea: 'Beşiktaş, kadikoy' }, { addressText: 'Moda Cd. 4, KADIKÖY/İstanbul' }, 'fits'],
  [{ targetArea: 'St Andrews' }, { addressText: '2 Mill Lane, St. Andrews' }, 'fits'],
  [{ targetArea: 'Ham' }, { addressText: 'Cotham' }, 'no'],
  [{ targetArea: ' , ' }, {}, 'fits'],
  [{ minRooms: 3 }, { rooms: '3+1' }, 'fits'],
  [{ minRooms: 2 }, { rooms: 'Studio' }, 'no'],
  [{ minAreaM2: 80 }, { areaM2: 80 }, 'fits'],
  [{ minAreaM2: 80 }, { areaM2: 79.5 }, 'no'],
])('a request for %j and a listing with %j: %s', (wish, offer, verdict) => {
  const match = matchOf(request(wish), listing(offer));
  expect(match ? (match.isNear ? 'near' : 'fits') : 'no').toBe(verdict);
});

test('sure fits come first, then unsure ones, then the nearest prices, each with its reasons', () => {
  const ranked = listingsFor(request({ budgetMax: 300_000, minRooms: 2 }), [
    listing({ price: 324_000, rooms: '4' }),
    listing({ price: 306_000, rooms: '2' }),
    listing(),
    listing({ rooms: '3' }),
  ]);
  expect(ranked.map(({ reasons }) => reasons.map(({ text }) => text).join(', '))).toEqual([
    'For sale, Flat, Within budget, 3 rooms',
    'For sale, Flat, Within budget, Rooms not given',
    'For sale, Flat, Near: 2% over budget, 2 rooms',
    'For sale, Flat, Near: 8% over budget, 4 rooms',
  ]);
});

test('both directions find the same pairs, for the same reasons', () => {
  const some = (make, choices) =>
    fc
      .array(
        fc.record(
          Object.fromEntries(
            Object.entries(choices).map(([field, values]) => [field, fc.constantFrom(...values)]),
          ),
        ),
        { minLength: 5 },
      )
      .map((all) => all.map((fields, id) => make({ ...fields, id })));
  const kinds = {
    transactionType: ['sale', 'rental'],
    propertyType: ['flat', 'other'],
    currency: ['GBP', 'GBP', 'EUR'],
  };
  const requests = some(request, {
    ...kinds,
    side: ['seeking', 'seeking', 'offering'],
    status: ['new', 'offer', 'lost'],
    budgetMin: [null, 90],
    budgetMax: [null, 100, 200],
    targetArea: [null, 'Clifton', 'Cotham, Clifton'],
    minRooms: [null, 2],
    minAreaM2: [null, 60],
  });
  const listings = some(listing, {
    ...kinds,
    status: ['active', 'active', 'sold'],
    price: [89, 90, 100, 110, 111],
    addressText: ['Clifton', 'Cotham', ''],
    rooms: [null, '1', '2+1'],
    areaM2: [null, 59, 60],
  });
  const inOrder = (matches) => sortBy(matches, 'request.id', 'listing.id');
  let pairs = 0;
  fc.assert(
    fc.property(requests, listings, (wishes, offers) => {
      const found = wishes.flatMap((wish) => listingsFor(wish, offers));
      expect(inOrder(found)).toEqual(
        inOrder(offers.flatMap((offer) => requestsFor(offer, wishes))),
      );
      pairs += found.length;
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(pairs).toBeGreaterThan(300);
});

test('a moved photo lands where it was put, also among photos that share a position', () => {
  const positions = fc.array(fc.integer({ min: 0, max: 6 }), { minLength: 1 });
  fc.assert(
    fc.property(positions, fc.nat(), fc.nat(), (all, a, b) => {
      const photos = sortBy(all).map((position, id) => ({ id, position }));
      const [from, to] = [a % all.length, b % all.length];
      for (const { recordId, set } of movePhoto(photos, from, to))
        Object.assign(photos[recordId], set);
      const expected = [...all.keys()].toSpliced(from, 1).toSpliced(to, 0, from);
      expect(sortBy(photos, 'position').map(({ id }) => id)).toEqual(expected);
    }),
    { seed: 1 },
  );
});
