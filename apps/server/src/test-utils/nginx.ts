import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { vi } from 'vitest';

import { tempFolder } from './folders';
import { freePorts } from './freePorts';
import { launch } from './processes';

const NGINX = '/usr/sbin/nginx';

export const hasNginx = existsSync(NGINX);

const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

const configuration = (port, upstreamPorts) => `
daemon off;
master_process off;
pid nginx.pid;
error_log error.log;
events {}
http {
  access_log off;
  ${temporaryPaths.map((name) => `${name}_temp_path ${name};`).join(' ')}
  upstream complaints {
    ${upstreamPorts.map((upstream) => `server 127.0.0.1:${upstream} max_fails=0;`).join(' ')}
  }
  server {
    listen 127.0.0.1:${port};
    client_max_body_size 11m;
    proxy_request_buffering off;
    proxy_max_temp_file_size 0;
    proxy_http_version 1.1;
    proxy_set_header X-Forwarded-For $remote_addr;
    proxy_set_header Upgrade $http_upgrade;
    proxy_set_header Connection $http_connection;
    location / { proxy_pass http://complaints; }
  }
}`;

/** An nginx of this test's own, which hands each call to the next server. Gives its URL. */
export async function startNginx(upstreamPorts) {
  const [folder, [port]] = [tempFolder(), await freePorts(1)];
  writeFileSync(join(folder, 'nginx.conf'), configuration(port, upstreamPorts));
  launch(NGINX, ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log']);
  const url = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${url}/health`), 20_000);
  return url;
}
