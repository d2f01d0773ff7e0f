import { RECORD_TYPES, rulesFor } from '@domain/records';
import { afterAll, expect, test } from 'vitest';
import { EDITED_TYPES } from './simulation/randomEdits';
import { simulate } from './simulation/simulate';
import { SteppedServer } from './simulation/SteppedServer';
import { TYPES } from './simulation/truth';

const server = await SteppedServer.start();
afterAll(() => server.stop());

test('the simulation checks every record type, and edits each that a device may write', () => {
  expect(TYPES.toSorted()).toEqual(RECORD_TYPES.toSorted());
  expect(EDITED_TYPES.toSorted()).toEqual(
    RECORD_TYPES.filter((type) => rulesFor(type).writes).sort(),
  );
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'under the faults of seed %i no edit is lost or shown to the wrong person',
  (seed) => simulate(server, seed),
);
