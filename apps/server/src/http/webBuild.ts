import { resolve } from 'node:path';

import type { FastifyInstance } from 'fastify';

/** Expo names each script and asset by its content's hash. */
const HASHED_NAME = /[.-][0-9a-f]{32}[^/]*$/;

export async function addWebBuild(app: FastifyInstance, folder: string) {
  await app.register(async (scope) => {
    scope.addHook('onSend', (request, reply, _payload, done) => {
      if (reply.statusCode < 400) {
        const hashed = HASHED_NAME.test(request.url);
        reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      }
      done();
    });
    // Expo keeps assets under the path of their package, which may pass through `.pnpm`.
    await scope.register(import('@fastify/static'), {
      root: resolve(folder),
      dotfiles: 'allow',
      preCompressed: true,
    });
  });
}
