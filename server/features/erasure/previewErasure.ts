import type { Actor } from '@domain/access';
import { planErasure } from '@domain/erasure/planErasure';
import { successionOf } from '@domain/erasure/succession';
import type { ErasurePreview } from '@domain/erasure/terms';
import { isLive } from '@domain/records';
import type { Context } from '@server/Context';
import countBy from 'lodash/countBy.js';
import partition from 'lodash/partition.js';
import { readTeam } from '../sync/writeTeam';

/** A device cannot work this out: it does not hold colleagues' requests for the user's customers. */
export const previewErasure = ({ db }: Context, member: Actor) =>
  readTeam(db, member.teamId, (records): ErasurePreview => {
    const { erasesTeam, needsSuccessor } = successionOf(records, member);
    const [erased, passedOn] = partition(
      planErasure(records, member.id).filter(({ record }) => isLive(record)),
      ({ isErased }) => isErased || erasesTeam,
    );
    return {
      erased: countBy(erased, 'type'),
      passedOn: countBy(passedOn, 'type'),
      erasesTeam,
      needsSuccessor,
    };
  });
