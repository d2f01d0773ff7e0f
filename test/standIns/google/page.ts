import type { FastifyReply } from 'fastify';

export const page = (reply: FastifyReply, title: string, body: string) =>
  reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Google stand-in</title>
<style>
  body { max-width: 28rem; margin: 3rem auto; padding: 0 1rem; font: 16px/1.5 system-ui }
  input, button { font: inherit; padding: 0.5rem 1rem }
</style>
<p>Google stand-in. Nothing here reaches Google.</p>
<h1>${title}</h1>
${body}`);
