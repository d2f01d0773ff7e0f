import { createHmac, randomBytes } from 'node:crypto';
import type { Actor } from '@domain/access';
import { belongsInCalendar, NOT_LINKED } from '@domain/appointments/calendarState';
import { Refusal } from '@domain/Refusal';
import { MINUTE } from '@domain/time';
import type { Context } from '@server/Context';
import { consentUrl, googleClient, redeemConsent } from '@server/services/google/oauth';
import { currentMember, writeTeam } from '../sync/writeTeam';
import { linkOf, openGrant, sealGrant } from './grants';
import { markLinked, markUnlinked } from './markLinked';
import { orderReconciling } from './reconcile';
import { retireLink } from './retireLink';
import { findSentEvents } from './sentEvents';

const ATTEMPT_LIFETIME = 10 * MINUTE;

const verifierFor = ({ keyFor }: Context, state: string) =>
  createHmac('sha256', keyFor('google verifiers')).update(state).digest('base64url');

/** Gives the address of Google's consent page. Only this sign-in can finish what it starts. */
export async function startLinking(context: Context, sessionId: string, device: string) {
  const state = `${device}.${randomBytes(24).toString('base64url')}`;
  const url = consentUrl(googleClient(context), state, verifierFor(context, state));
  const attempt = {
    sessionId,
    state,
    expiresAt: new Date(context.clock().getTime() + ATTEMPT_LIFETIME),
  };
  await context.db
    .insertInto('googleLinkAttempts')
    .values(attempt)
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(attempt))
    .execute();
  return url;
}

export async function finishLinking(
  context: Context,
  member: Actor,
  { sessionId, state, code }: { sessionId: string; state: string; code: string },
) {
  const { id: userId, teamId } = member;
  const { numDeletedRows } = await context.db
    .deleteFrom('googleLinkAttempts')
    .where((column) => column.and({ sessionId, state }))
    .where('expiresAt', '>', context.clock())
    .executeTakeFirst();
  if (numDeletedRows === 0n)
    throw new Refusal('invalid', 'This attempt has expired or began elsewhere. Try again');

  const { subject, email, tokens } = await redeemConsent(
    googleClient(context),
    code,
    verifierFor(context, state),
  );
  const earlier = await linkOf(context.db, userId);
  if (earlier?.subject === subject)
    tokens.refresh_token ??= openGrant(context, earlier)?.tokens.refresh_token;
  if (!tokens.refresh_token)
    throw new Refusal('invalid', 'Google gave no lasting access. Try again');
  const sealedGrant = sealGrant(context, { email, tokens });

  await writeTeam(context, teamId, async (transaction) => {
    const { db } = transaction;
    await retireLink(db, userId);
    await db.insertInto('googleLinks').values({ teamId, userId, subject, sealedGrant }).execute();

    const sent = await findSentEvents(db, { teamId, userId, subject });
    const leftBehind = await transaction.act(null, (deed) => {
      markLinked(deed, currentMember(deed.records, member).id);
      return sent.flatMap(({ appointmentId }) => {
        const appointment = deed.records.get('appointment', appointmentId);
        return appointment?.ownerId === userId && belongsInCalendar(appointment)
          ? []
          : appointmentId;
      });
    });
    await orderReconciling(db, teamId, leftBehind);
  });
}

/** The events stay in the calendar, and are taken up again if the account is linked again. */
export const unlinkGoogle = (context: Context, { id, teamId }: Actor) =>
  writeTeam(context, teamId, async (transaction) => {
    await retireLink(transaction.db, id);
    await transaction.act(null, (deed) => markUnlinked(deed, id, NOT_LINKED));
  });
