import type { Project } from '../records/project';
import type { Deed } from '../sync/Deed';
import type { Effect } from '../sync/Effect';

const HELD_UNTIL = 'heldUntil:';

/** A deleted project lets its listings go. Restored, it takes back those that joined no other. */
export const unlinkDeletedProject: Effect = ({ type, op, before, after }, deed) => {
  if (type === 'project' && op === 'delete') letGo(deed, after);
  if (type === 'project' && op === 'restore' && before) takeBack(deed, before);
  if (type === 'listing' && after.projectId && after.projectId !== before?.projectId) {
    // Filed there by a device that had not yet heard of the deletion.
    const project = deed.records.get('project', after.projectId);
    if (project) letGo(deed, project);
  }
};

function letGo({ records }: Deed, project: Project) {
  if (!project.deletedAt) return;
  const held: Record<string, string> = {};
  for (const listing of records.where('listing', 'projectId', project.id)) {
    records.put('listing', { ...listing, projectId: null });
    held[HELD_UNTIL + listing.id] = project.deletedAt;
  }
  records.put('project', project, held);
}

function takeBack({ records }: Deed, { id, deletedAt }: Project) {
  for (const [key, until] of Object.entries(records.stamps('project', id))) {
    if (!key.startsWith(HELD_UNTIL) || until !== deletedAt) continue;
    const listing = records.get('listing', key.slice(HELD_UNTIL.length));
    if (listing?.projectId === null) records.put('listing', { ...listing, projectId: id });
  }
}
