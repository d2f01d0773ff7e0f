import assert from 'node:assert/strict';
import { SECOND } from '@domain/time';
import { asSeenBy, readAccess } from './truth';

const holderOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).sub;

// A device knows the server's time to within the longest that a call can take.
const STAMP_TOLERANCE = 11 * SECOND;

/** Writes down what users saved and what the server said, and checks each word as it is said. */
export class Witness {
  /** By change id: what a user was told is saved. One that is `givenUp` may be lost. */
  saves = new Map();
  /** By change id, in the order of their commits: the answer that stands. */
  verdicts = new Map();
  private unchecked = [];

  constructor(private readonly world) {}

  async sawCall({ url, input, token }, reply) {
    assert(reply.statusCode < 500, `${url} failed: ${this.world.server.faults.join('\n')}`);
    if (url !== '/sync' || reply.statusCode !== 200) return;
    const userId = holderOf(token);
    const body = reply.json();
    input.changes?.forEach((change, index) => this.sawVerdict(userId, change, body.results[index]));
    if (input.changes) await this.sawWrite();
    const page = input.changes ? body.page : body;
    if (page) this.checkPage(userId, page);
  }

  /** A socket may speak before the call that woke it is answered, so its check waits. */
  sawMessage(token, { page }) {
    if (page) this.unchecked.push([holderOf(token), page]);
  }

  checkMessages() {
    for (const [userId, page] of this.unchecked.splice(0)) this.checkPage(userId, page);
  }

  async sawWrite() {
    this.access = await readAccess(this.world.server.sql, this.world.teamId);
  }

  giveUp(isLost) {
    for (const save of this.saves.values()) save.givenUp ||= isLost(save);
  }

  private checkPage(userId, { records }) {
    for (const [type, sent] of Object.entries(records)) {
      for (const record of sent) {
        const allowed = asSeenBy(userId, type, record, this.access);
        if (allowed === record) continue;
        assert.deepEqual(record, allowed, `${userId} was sent ${type} ${JSON.stringify(record)}`);
      }
    }
  }

  private sawVerdict(userId, change, result) {
    const { server, log } = this.world;
    const first = this.verdicts.get(change.id);
    if (first) return assert.deepEqual(result, first.result, 'A repeat got another answer');
    log(`  ${change.id} ${result.status} ${result.message ?? ''}`);

    const save = this.saves.get(change.id);
    if (save) {
      assert.equal(userId, save.userId, 'A change was sent in another user’s name');
      const error = Math.max(
        save.begunAt - Date.parse(change.at),
        Date.parse(change.at) - save.endedAt,
      );
      assert(
        save.clockJumped || error < STAMP_TOLERANCE,
        `${change.id} is stamped ${error} ms off`,
      );
    }
    if (change.resent && result.status === 'refused') return;
    const at = Math.min(Date.parse(change.at), server.now);
    this.verdicts.set(change.id, { change, result, userId, at });
  }
}
