import type { FastifyInstance } from 'fastify';

const description = `
To act as a reviewer, press **Authorize** and paste the admin token that the stand-in printed.
Find a request's \`id\` with \`GET /admin/requests\`, assign it, then set its status.

Any call may also be refused with 400 \`badRequest\`, 413 \`bodyTooLarge\`, 429 \`rateLimited\` or
507 \`storageFull\`. The app sends \`X-Device-Id\`, a random id of its install, which gives a phone that has
signed in before limits of its own. Citizens chat over Socket.IO, which this page does not cover.
`;

/** Serves /docs from its own files alone. Must come before the routes that it describes. */
export async function addApiPage(app: FastifyInstance) {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await app.register(import('@fastify/swagger'), {
    openapi: {
      info: { title: 'Complaint service', version: '1', description },
      tags: [
        { name: 'reviewer', description: "With the admin token or a reviewer's own" },
        { name: 'admin', description: 'With the admin token alone' },
        { name: 'anyone', description: 'With no sign-in' },
        { name: 'citizen', description: 'With the token from /auth/otp/verify' },
        { name: 'news', description: 'With the token from /account/news-token' },
      ],
      components: { securitySchemes: { reviewer: bearer, citizen: bearer, news: bearer } },
    },
  });
  await app.register(import('@fastify/swagger-ui'), {
    routePrefix: '/docs',
    uiConfig: { tryItOutEnabled: true, defaultModelsExpandDepth: -1 },
  });
}
