import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { edits } from '@domain/sync/edits';
import { Person } from '../support/Person';

/** Adds notes without rest. Like a device, it sends each again until a server acknowledges it. */
export class Writer {
  readonly acknowledged = [];
  failedCalls = 0;

  constructor(
    readonly servers,
    readonly session,
    readonly requestId,
  ) {}

  async run(signal) {
    for (let turn = 0; !signal.aborted;) {
      const note = { parentType: 'request', parentId: this.requestId, text: `Note ${turn}` };
      const change = { id: randomUUID(), ...edits.create('note', randomUUID(), note) };
      while (!signal.aborted && !(await this.send(change, turn++))) await pause(50);
    }
  }

  private async send(change, turn) {
    try {
      await new Person(this.servers[turn % this.servers.length], this.session).apply(change);
      return this.acknowledged.push(change.recordId);
    } catch {
      this.failedCalls++;
    }
  }
}
