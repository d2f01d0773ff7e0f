import { isUnread, type InboxAlert } from '@domain/records/notification';
import type { Write } from '@domain/store/Draft';
import { MINUTE, toInstant } from '@domain/time';
import { enqueue, type Job } from '@server/jobs/Job';
import sortBy from 'lodash/sortBy.js';
import { readTeam, type TeamTransaction } from '../sync/writeTeam';
import { unreadMail } from './unreadMail';

declare module '@server/db/Tables' {
  interface Tables {
    /** No alert made up to `coveredUntil` is mailed again. */
    alertMailings: { accountId: string; coveredUntil: Date };
  }
}

const PATIENCE = 5 * MINUTE;

const isMailed = ({ kind }: InboxAlert) => kind === 'request_new' || kind === 'request_assigned';

/** With no push service, mail is what reaches a phone on which the app is closed. */
export const mailUnreadJob: Job<{ teamId: string; userId: string; alertedAt: string }> = {
  name: 'mailUnreadRequests',
  async run({ db, mailer, settings }, { teamId, userId, alertedAt }) {
    const account = await db
      .selectFrom('accounts')
      .leftJoin('alertMailings', 'accountId', 'id')
      .select(['email', 'emailConfirmedAt', 'coveredUntil'])
      .where('id', '=', userId)
      .where('teamId', '=', teamId)
      .executeTakeFirst();
    if (!account) return;

    const { member, inbox } = await readTeam(db, teamId, (records) => ({
      member: records.get('user', userId),
      inbox: records.where('notification', 'recipientId', userId),
    }));
    const covered = toInstant(account.coveredUntil ?? 0);
    const waiting = sortBy(inbox.filter(isMailed).filter(isUnread), 'createdAt')
      .filter(({ createdAt }) => createdAt > covered)
      .reverse();
    const [newest] = waiting;
    // Once one has waited long enough, the later ones go with it rather than in mails of their own.
    if (!newest || waiting.every(({ createdAt }) => createdAt > alertedAt)) return;

    if (account.emailConfirmedAt && member?.emailOptIn)
      await mailer.send({ to: account.email, ...unreadMail(waiting, settings.appUrl) });
    const coveredUntil = new Date(newest.createdAt);
    await db
      .insertInto('alertMailings')
      .values({ accountId: userId, coveredUntil })
      .onConflict((conflict) => conflict.column('accountId').doUpdateSet({ coveredUntil }))
      .execute();
  },
};

export function scheduleUnreadMail(
  { context, db, teamId }: TeamTransaction,
  writes: readonly Write[],
) {
  const now = context.clock().getTime();
  const alertedIds = writes.flatMap(({ type, before, after }) =>
    type === 'notification' && !before && after && isMailed(after) ? after.recipientId : [],
  );
  const orders = [...new Set(alertedIds)].map((userId) => ({
    payload: { teamId, userId, alertedAt: toInstant(now) },
    runAt: new Date(now + PATIENCE),
    key: `${userId}:${Math.floor(now / MINUTE)}`,
    // Two at once would both find the same alerts unmailed.
    queue: `unread:${userId}`,
    maxAttempts: 10,
  }));
  return enqueue(db, mailUnreadJob, orders);
}
