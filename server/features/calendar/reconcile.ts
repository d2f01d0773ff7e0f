import {
  belongsInCalendar,
  failedBecause,
  NOT_LINKED,
  NOT_SYNCED,
  type CalendarState,
} from '@domain/appointments/calendarState';
import type { RecordSource } from '@domain/store/RecordSource';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { enqueue, type Job } from '@server/jobs/Job';
import { ACCESS_ENDED, GoogleFault, ignoreIfFinal } from '@server/services/google/GoogleFault';
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import { readTeam, writeTeam } from '../sync/writeTeam';
import { calendarEntry } from './calendarEntry';
import { googleQueue, linkOf } from './grants';
import { markUnlinked } from './markLinked';
import { findSentEvents, sendEvent, withdrawEvents } from './sentEvents';
import type { GoogleLink, SentEvent } from './tables';

// About half a minute. After that the user is told, though the job goes on trying for days.
const QUIET_ATTEMPTS = 3;

interface Target {
  teamId: string;
  appointmentId: string;
}

/** Makes Google agree with an appointment as it now stands, whatever happened to it on the way. */
export const reconcileJob: Job<Target> = {
  name: 'reconcileGoogleEvent',
  async run(context, target, attempt) {
    const { db } = context;
    const wanted = await readTeam(db, target.teamId, (records) =>
      wantedFor(context, target, records),
    );
    const link = wanted?.entry && (await linkOf(db, wanted.ownerId));
    const report = (state: CalendarState) => reportState(context, target, wanted, state);

    try {
      if (wanted?.entry && link) {
        const externalEventId = await sendEvent(context, link, wanted.ownerId, wanted.entry);
        await report({ syncState: 'synced', syncError: null, externalEventId });
      } else if (wanted) {
        await report(wanted.entry ? failedBecause(NOT_LINKED) : NOT_SYNCED);
      }
    } catch (error) {
      if (!(error instanceof GoogleFault)) throw error;
      if (error.kind === 'revoked' && link) await dropDeadLink(context, link);
      if (error.kind !== 'temporary' || attempt > QUIET_ATTEMPTS)
        await report(failedBecause(error.message));
      if (error.kind === 'temporary') throw error;
    } finally {
      const isKept = ({ subject, userId }: SentEvent) =>
        link ? subject === link.subject : wanted?.entry && userId === wanted.ownerId;
      for (const event of await findSentEvents(db, target)) {
        if (!isKept(event)) await withdrawStray(context, event, attempt > 1);
      }
    }
  },
};

function wantedFor({ settings }: Context, { appointmentId }: Target, records: RecordSource) {
  const appointment = records.get('appointment', appointmentId);
  if (!appointment) return undefined;
  const entry = belongsInCalendar(appointment)
    ? calendarEntry(records, appointment, settings.appUrl)
    : undefined;
  return { ownerId: appointment.ownerId, entry };
}

async function reportState(
  context: Context,
  target: Target,
  sent: ReturnType<typeof wantedFor>,
  state: CalendarState,
) {
  const isCurrent = await writeTeam(context, target.teamId, (transaction) =>
    transaction.act(null, (deed) => {
      if (!isEqual(wantedFor(context, target, deed.records), sent)) return false;
      const appointment = deed.require('appointment', target.appointmentId);
      if (!isMatch(appointment, state)) deed.update('appointment', appointment.id, state);
      return true;
    }),
  );
  if (!isCurrent) await orderReconciling(context.db, target.teamId, [target.appointmentId]);
}

function dropDeadLink(context: Context, { id, teamId }: GoogleLink) {
  return writeTeam(context, teamId, async (transaction) => {
    // Read again, as the user may have linked afresh while Google was being asked.
    const { userId } =
      (await transaction.db
        .deleteFrom('googleLinks')
        .where('id', '=', id)
        .returning('userId')
        .executeTakeFirst()) ?? {};
    if (userId) await transaction.act(null, (deed) => markUnlinked(deed, userId, ACCESS_ENDED));
  });
}

/** An event that cannot be reached stays noted, and goes when its account is next linked. */
async function withdrawStray(context: Context, event: SentEvent, isRetry: boolean) {
  const link = await context.db
    .selectFrom('googleLinks')
    .selectAll()
    .where('teamId', '=', event.teamId)
    .where('subject', '=', event.subject)
    .orderBy('userId')
    .executeTakeFirst();
  if (link) await withdrawEvents(context, link, [event], isRetry).catch(ignoreIfFinal);
}

export const orderReconciling = (db: Database, teamId: string, appointmentIds: readonly string[]) =>
  enqueue(
    db,
    reconcileJob,
    appointmentIds.map((appointmentId) => ({
      payload: { teamId, appointmentId },
      key: appointmentId,
      queue: googleQueue(teamId),
    })),
  );
