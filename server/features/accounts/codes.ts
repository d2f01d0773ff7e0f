import { createHmac, randomUUID } from 'node:crypto';
import { MINUTE } from '@domain/time';
import type { Context } from '@server/Context';
import type { Database } from '@server/db/connect';
import { enqueue, type Job } from '@server/jobs/Job';

const LIFETIME_MINUTES = 10;
const MAX_TRIES = 5;

export const WRONG_CODE = 'This code is wrong or has expired';

// Only a random nonce is stored, so a copy of the database gives away no code.
function codeFor({ keyFor }: Context, nonce: string) {
  const digest = createHmac('sha256', keyFor('mailed codes')).update(nonce).digest();
  return String(digest.readUIntBE(0, 6) % 1e6).padStart(6, '0');
}

export const mailCodeJob: Job<{ nonce: string }> = {
  name: 'mailCode',
  async run(context, { nonce }) {
    const waiting = await context.db
      .selectFrom('mailedCodes')
      .select('email')
      .where('nonce', '=', nonce)
      .executeTakeFirst();
    if (!waiting) return;
    const code = codeFor(context, nonce);
    await context.mailer.send({
      to: waiting.email,
      subject: `${code} is your Keyturn code`,
      text: [
        `Your Keyturn code is ${code}.`,
        `It works once, within ${LIFETIME_MINUTES} minutes.`,
        'If you did not ask for it, you can ignore this message.',
      ].join('\n\n'),
    });
  },
};

/** Replaces the address's code with a new one and mails it. */
export async function issueCode({ clock }: Context, db: Database, email: string) {
  const fresh = {
    nonce: randomUUID(),
    tries: 0,
    expiresAt: new Date(clock().getTime() + LIFETIME_MINUTES * MINUTE),
  };
  await db
    .insertInto('mailedCodes')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
  await enqueue(db, mailCodeJob, [{ payload: { nonce: fresh.nonce }, maxAttempts: 6 }]);
}

/** Uses up a try, and the code if it is right. Never part of a transaction that could undo that. */
export async function redeemCode(context: Context, email: string, code: string) {
  const { db, clock } = context;
  const open = await db
    .updateTable('mailedCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', clock())
    .returning('nonce')
    .executeTakeFirst();
  if (!open || codeFor(context, open.nonce) !== code) return false;
  const used = await db
    .deleteFrom('mailedCodes')
    .where('nonce', '=', open.nonce)
    .executeTakeFirst();
  return used.numDeletedRows > 0;
}
