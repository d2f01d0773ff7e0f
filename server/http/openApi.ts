import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Settings } from '../settings';
import type { Api } from './Api';
import { ANSWERS, errorAnswer, SHARED_SCHEMAS } from './describedAnswers';

/** Serves a description of every call registered after it, made from the calls' own schemas. */
export async function describeApi(api: Api, { publicUrl }: Settings) {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Keyturn', version: '1' },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        schemas: SHARED_SCHEMAS,
      },
    },
    transform(call) {
      const answer = ANSWERS[`${call.route.method} ${call.url.replace('/api', '')}`];
      const response = { 200: answer ?? ANSWERS.other, default: errorAnswer };
      return jsonSchemaTransform({ ...call, schema: { ...call.schema, response } });
    },
  });
  api.get('/openapi.json', () => api.swagger());
}
