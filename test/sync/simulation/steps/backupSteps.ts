import once from 'lodash/once.js';

const teamTables = once(async (sql) => {
  const { rows } = await sql.query(`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name = 'team_id'
      and table_name not in ('accounts', 'team_counters', 'record_columns', 'tracked_columns')
    order by table_name <> 'users', table_name <> 'requests', table_name <> 'listings', table_name`);
  return rows.map(({ name }) => name);
});

/** Copies one team's rows. It stands in for pg_dump, which takes longer than a whole seed. */
async function backUp(world) {
  const { server, teamId, witness } = world;
  world.log('the team is backed up');
  const copies = [...(await teamTables(server.sql)), 'team_counters'].map(
    (table) => `(select json_agg(t)::text from ${table} t where team_id = $1) as ${table}`,
  );
  const { rows } = await server.sql.query(`select ${copies.join()}`, [teamId]);
  world.backup = { tables: rows[0], verdicts: new Map(witness.verdicts) };
}

async function restore(world) {
  const { server, teamId, witness, network, backup } = world;
  const { sql } = server;
  world.log('the backup is restored');
  for (const line of [...network.lines]) network.cut(line);
  const tables = await teamTables(sql);
  const ofTeam = `where team_id = '${teamId}'`;
  const saved = (table) =>
    `json_populate_recordset(null::${table}, ${sql.escapeLiteral(backup.tables[table] ?? '[]')})`;
  const statements = [
    ...tables.toReversed().map((table) => `delete from ${table} ${ofTeam}`),
    ...tables.map((table) => `insert into ${table} select * from ${saved(table)}`),
    `update team_counters set (version, latest) =
      (select version, latest from ${saved('team_counters')}) ${ofTeam}`,
    `update accounts set sync_epoch = default ${ofTeam}`,
    `delete from sessions where account_id in (select id from accounts ${ofTeam})`,
  ];
  await world.onServer(() => sql.query(statements.join(';')));
  witness.verdicts = backup.verdicts;
  world.backup = undefined;
}

export const backupSteps = {
  backUpOrRestore: [6, (world) => (world.backup ? restore(world) : backUp(world))],
};
