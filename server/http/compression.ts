import compress from '@fastify/compress';
import type { FastifyInstance, FastifyRequest } from 'fastify';

// The lowest level: a first sync is held up more by compressing than by the extra bytes.
export const GZIP_OPTIONS = { level: 1, chunkSize: 128 * 1024 };

export const compressAnswers = (api: FastifyInstance) =>
  api.register(compress, {
    encodings: ['gzip'],
    zlibOptions: GZIP_OPTIONS,
    threshold: 4096,
    globalDecompression: false,
  });

export const asksForGzip = ({ headers }: FastifyRequest) =>
  headers['accept-encoding']?.split(/, */).includes('gzip');
