import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { sql } from 'kysely';
import times from 'lodash/times.js';
import { expect, test } from 'vitest';
import { openOffice } from '../support/Person';
import { serverForFile } from '../support/serverForFile';

const server = await serverForFile();

test('after a first bulk write, a record is found by its key and not by scanning its team', async () => {
  const { team, lead } = await openOffice(server);
  await lead.apply(...times(300, () => edits.create('customer', randomUUID(), { name: 'Maya' })));
  const { rows } = await sql`
    explain select from customers where team_id = ${team.id} and id = ${randomUUID()} for key share
  `.execute(server.context.db);
  expect(JSON.stringify(rows)).toContain('customers_pkey');
});
