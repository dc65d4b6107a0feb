import { existsSync } from 'node:fs';

import { vi } from 'vitest';

import { tempFolder } from './folders';
import { NGINX, prepareNginx } from './nginxSetup';
import { launch } from './processes';

export const hasNginx = existsSync(NGINX);

/** An nginx of this test's own, which hands each call to the next server. Gives its URL. */
export async function startNginx(upstreamPorts) {
  const { args, url } = await prepareNginx(tempFolder(), upstreamPorts);
  launch(NGINX, args);
  await vi.waitFor(() => fetch(`${url}/health`), 20_000);
  return url;
}
