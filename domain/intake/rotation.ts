import sortBy from 'lodash/sortBy.js';
import { isLead } from '../access';
import type { Team } from '../records/team';
import type { Member } from '../records/user';

/** The ticked member after `lastId`, or a lead if nobody is ticked. */
export function nextInRotation({ outOfRotation }: Team, members: readonly Member[], lastId = '') {
  const ticked = members.filter(({ id }) => !outOfRotation.includes(id));
  // By id, so that the turn passes on properly even if its last holder has left.
  const circle = sortBy(ticked.length > 0 ? ticked : members.filter(isLead), 'id');
  return (circle.find(({ id }) => id > lastId) ?? circle[0])?.id;
}
