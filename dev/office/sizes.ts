import mapValues from 'lodash/mapValues.js';

const office = {
  members: 20,
  customers: 5000,
  requests: 10_000,
  notes: 20_000,
  listings: 400,
  appointments: 2000,
  tasks: 2000,
};

export type OfficeSize = typeof office & { days: number };

export const SIZES = {
  sample: {
    members: 5,
    customers: 110,
    requests: 150,
    notes: 260,
    listings: 24,
    appointments: 80,
    tasks: 45,
    days: 100,
  },
  solo: {
    members: 1,
    customers: 50,
    requests: 100,
    notes: 200,
    listings: 10,
    appointments: 20,
    tasks: 20,
    days: 365,
  },
  office: { ...office, days: 730 },
  chain: { ...mapValues(office, (count) => count * 10), days: 730 },
} satisfies Record<string, OfficeSize>;
