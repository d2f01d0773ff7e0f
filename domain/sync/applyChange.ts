import pick from 'lodash/pick.js';
import type { Actor } from '../access';
import { isLive, rulesFor, type LooseRecord } from '../records';
import { linksOf } from '../records/links';
import type { WriteRules } from '../records/RecordRules';
import { Refusal } from '../Refusal';
import type { Change } from './change';
import { Deed, notFound, type Workspace } from './Deed';
import { isLatest, mergeFields, namesField } from './mergeFields';
import { maySee, sawItsRequestThen } from './permissions';

interface Attempt {
  deed: Deed;
  actor: Actor;
  change: Change;
  rules: WriteRules<LooseRecord>;
}

/** Applies a device's change whole, or throws a `Refusal` and leaves the workspace as it was. */
export function applyChange(workspace: Workspace, actor: Actor, sent: Change) {
  const rules = rulesFor(sent.type).writes;
  if (!rules) throw forbidden(sent);
  const isMoot =
    rules.disposable && sent.op !== 'create' && !workspace.records.get(sent.type, sent.recordId);
  if (isMoot) return;
  const deed = new Deed(workspace, { id: sent.id, actorId: actor.id, at: sent.at });
  const capped = { ...sent, at: deed.at };
  const change = rules.prepare?.(capped, deed) ?? capped;
  const operation = { create, update, delete: toggleDeleted, restore: toggleDeleted }[change.op];
  workspace.records.attempt(() => operation({ deed, actor, change, rules }));
}

function create(attempt: Attempt) {
  const { deed, actor, change, rules } = attempt;
  if (deed.records.get(change.type, change.recordId)) {
    throw new Refusal('conflict', `This ${rulesFor(change.type).noun} already exists`);
  }
  const record = deed.create(change.type, {
    ...rules.defaults?.(actor, deed),
    ...pick(change.set, rules.editable, rules.fixed ?? []),
    ...rules.imposed?.(actor, deed),
    id: change.recordId,
  });
  checkLinks(attempt, undefined, record);
  if (!rules.mayCreate(actor, record, deed.records)) throw forbidden(change);
}

function update(attempt: Attempt) {
  const { deed, actor, change, rules } = attempt;
  const before = visibleTarget(attempt);
  const guards = Object.entries(rules.guarded ?? {}).filter(([field]) => namesField(change, field));
  const permissions = [rules.mayEdit, ...guards.map(([, guard]) => guard)];
  if (!permissions.every((permits) => permits?.(actor, before, deed.records)))
    throw forbidden(change);

  const { won, ...merge } = mergeFields(
    rules,
    before,
    deed.records.stamps(change.type, before.id),
    change,
  );
  checkLinks(attempt, before, { ...before, ...won });
  deed.update(change.type, before.id, won, merge);
}

function toggleDeleted(attempt: Attempt) {
  const { deed, actor, change, rules } = attempt;
  const { type, recordId, at } = change;
  const target = visibleTarget(attempt);
  if (!rules.mayDelete(actor, target, deed.records)) throw forbidden(change);
  if (!isLatest(at, deed.records.stamps(type, recordId), 'deletedAt')) return;
  if (change.op === 'restore') deed.restore(type, recordId);
  // Now deleted in its own right, it must not come back with its parent.
  else if (target.deletedWith) deed.update(type, recordId, { deletedWith: null });
  else deed.delete(type, recordId);
  deed.records.put(type, deed.require(type, recordId), { deletedAt: at });
}

function mayReach({ deed, actor, change, rules }: Attempt, record: LooseRecord) {
  if (maySee(deed.records, actor, change.type, record)) return true;
  const writesText = change.op === 'create' || change.op === 'update';
  return writesText && rules.outlivesAccess && sawItsRequestThen(deed, actor, change.type, record);
}

function visibleTarget(attempt: Attempt): LooseRecord {
  const { type, recordId } = attempt.change;
  const record = attempt.deed.require(type, recordId);
  if (!mayReach(attempt, record)) throw notFound(type);
  return record;
}

/** Each id that the change brings in must name a record that the actor may point at. */
function checkLinks(attempt: Attempt, before: LooseRecord | undefined, after: LooseRecord) {
  const { deed, actor, change } = attempt;
  for (const { field, to, parent } of linksOf(change.type, after)) {
    if (before?.[field] === after[field]) continue;
    const held = [before?.[field]].flat();
    for (const id of [after[field]].flat()) {
      if (typeof id !== 'string' || held.includes(id)) continue;
      const target = deed.records.get(to, id);
      if (to === 'user' && !(target && isLive(target))) {
        throw new Refusal('invalid', 'This person is not in the team', field);
      }
      const reachable =
        target && (maySee(deed.records, actor, to, target) || (parent && mayReach(attempt, after)));
      if (!reachable) throw notFound(to, field);
    }
  }
}

const VERBS = {
  create: 'add',
  update: 'make this change to',
  delete: 'delete',
  restore: 'restore',
};

function forbidden({ op, type }: Change) {
  const { noun, writes } = rulesFor(type);
  const reason = op === 'delete' ? writes?.whoDeletes : undefined;
  return new Refusal('forbidden', reason ?? `You may not ${VERBS[op]} this ${noun}`);
}
