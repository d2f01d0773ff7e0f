import { MINUTE } from '@domain/time';
import cookie from '@fastify/cookie';
import websocket from '@fastify/websocket';
import Fastify from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './Context';
import { listenForSignals } from './db/signals';
import { requireSignIn } from './features/accounts/caller';
import { compressAnswers } from './http/compression';
import { answerWithError } from './http/errors';
import { discreetLogger, type LogOptions } from './http/logging';
import { describeApi } from './http/openApi';
import { checkOrigins } from './http/origins';
import { addSecurityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';

interface Options {
  /** The folder that holds the built web app, if this server is to serve it. */
  webRoot?: string;
  logger?: LogOptions;
}

const MAX_SOCKET_MESSAGE_BYTES = 4096;
const UPLOAD_DEADLINE = 10 * MINUTE;

export async function buildServer(context: Context, { webRoot, logger }: Options = {}) {
  const { settings, features } = context;
  const site = Fastify({
    logger: logger && discreetLogger(logger),
    trustProxy: settings.trustedProxies,
    requestTimeout: UPLOAD_DEADLINE,
  }).withTypeProvider<ZodTypeProvider>();
  site.setValidatorCompiler(validatorCompiler);
  site.setErrorHandler(answerWithError);

  const signals = await listenForSignals(settings.databaseUrl, site.log);
  site.addHook('onClose', () => signals.close());

  await addSecurityHeaders(site, settings);
  await site.register(cookie);
  await site.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await checkOrigins(site, settings);

  await site.register(
    async (api) => {
      await compressAnswers(api);
      api.addHook(
        'onRequest',
        async (_request, reply) => void reply.header('cache-control', 'no-store'),
      );
      await describeApi(api, settings);
      for (const feature of features) {
        await api.register(async (scope) => feature.publicRoutes?.(scope, context, signals));
        await api.register(async (scope) => {
          requireSignIn(scope, context);
          await feature.routes?.(scope, context);
        });
      }
    },
    { prefix: '/api' },
  );

  for (const feature of features)
    await site.register(async (scope) => feature.pages?.(scope, context));
  await serveWebApp(site, webRoot);
  return site;
}
