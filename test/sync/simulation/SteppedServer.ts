import { setImmediate } from 'node:timers/promises';
import { buildServer } from '@server/buildServer';
import { databaseOver, openPool } from '@server/db/connect';
import { signal } from '@server/db/signals';
import { openContext } from '@server/openContext';
import { realServices } from '@server/realServices';
import { readSettings } from '@server/settings';
import pg from 'pg';
import { prepareHost } from '../../support/server';

const MARKER = 'marker';

/** Two real servers on one database, with a clock set by hand and commits that can be held. */
export class SteppedServer {
  now = 0;
  /** What the server logged as errors. */
  faults = [];
  sites = [];
  private holds = [];

  static async start() {
    const server = new SteppedServer();
    await server.open();
    return server;
  }

  private async open() {
    this.host = await prepareHost();
    const settings = readSettings(this.host.variables);
    const real = await openContext({ ...realServices(settings), clock: () => new Date(this.now) });
    await real.db.destroy();

    const probe = (process) => ({
      publicRoutes: (_api, _context, signals) => void (this.signals ??= signals),
      afterSave: async () => this.holds[process]?.(),
    });
    this.pool = openPool(settings.databaseUrl, 4);
    const stream = { write: (line) => this.faults.push(line) };
    for (const process of [0, 1]) {
      const features = [...real.features, probe(process)];
      const context = { ...real, features, db: databaseOver(this.pool) };
      this.context ??= context;
      this.sites.push(await buildServer(context, { logger: { level: 'error', stream } }));
    }
    this.url = await this.sites[0].listen({ host: settings.host, port: settings.port });

    /** The oracles' own connection. */
    this.sql = new pg.Client(settings.databaseUrl);
    await this.sql.connect();
  }

  /** Stops the next transaction that saves, just before its commit. Gives what lets it go on. */
  holdNextCommit(process) {
    return new Promise((onHeld) => {
      this.holds[process] = () => {
        this.stopHolding(process);
        return new Promise((release) => onHeld({ release }));
      };
    });
  }

  stopHolding(process) {
    this.holds[process] = undefined;
  }

  async isAWriterWaiting() {
    const { rowCount } = await this.sql.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount > 0;
  }

  /** Resolves once the sockets have been sent all that the commits so far owe them. */
  async untilIdle(heldCommits = 0) {
    // Signals arrive in order, so the marker comes after all earlier ones.
    let stopListening;
    const heard = new Promise((resolve) => (stopListening = this.signals.on(MARKER, resolve)));
    await signal(MARKER).execute(this.context.db);
    await heard;
    stopListening();
    const { pool } = this;
    for (await setImmediate(); pool.totalCount - pool.idleCount > heldCommits; await setImmediate())
      await new Promise((resolve) => pool.once('release', resolve));
  }

  async stop() {
    await Promise.all(this.sites.map((site) => site.close()));
    await Promise.all([this.context.db.destroy(), this.sql.end()]);
    await this.host.dispose();
  }
}
