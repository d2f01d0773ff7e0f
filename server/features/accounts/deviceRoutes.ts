import type { SignedInDevice } from '@domain/accounts';
import { id } from '@domain/fields';
import type { Context } from '@server/Context';
import type { Api } from '@server/http/Api';
import UAParser from 'ua-parser-js';
import { z } from 'zod';
import { endSessions } from './sessions';

function describeDevice(userAgent: string) {
  // The phone app calls through its system's own networking, which names itself.
  if (userAgent.startsWith('okhttp/')) return { name: 'Keyturn on Android', isPhone: true };
  if (userAgent.includes('CFNetwork/')) return { name: 'Keyturn on iOS', isPhone: true };
  const { browser, os, device } = UAParser(userAgent);
  return {
    name: [browser.name, os.name].filter(Boolean).join(' on ') || 'Unknown device',
    isPhone: device.type === 'mobile',
  };
}

export function deviceRoutes(api: Api, { db, clock }: Context) {
  api.get('/me/devices', async ({ caller }) => {
    const sessions = await db
      .selectFrom('sessions')
      .selectAll()
      .where('accountId', '=', caller.accountId)
      .where('expiresAt', '>', clock())
      .orderBy('refreshedAt', 'desc')
      .execute();
    const devices = sessions.map((session): SignedInDevice => ({
      id: session.id,
      ...describeDevice(session.userAgent),
      isCurrent: session.id === caller.sessionId,
      signedInAt: session.createdAt.toISOString(),
      lastUsedAt: session.refreshedAt.toISOString(),
    }));
    return { devices };
  });

  api.post(
    '/me/devices/:id/sign-out',
    { schema: { params: z.object({ id }) } },
    async ({ caller, params }) => {
      await endSessions(db, caller.accountId, { only: params.id });
      return {};
    },
  );

  api.post('/me/devices/sign-out-others', async ({ caller }) => {
    await endSessions(db, caller.accountId, { except: caller.sessionId });
    return {};
  });
}
