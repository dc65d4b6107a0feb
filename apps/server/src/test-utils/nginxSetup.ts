import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { freePorts } from './freePorts';

// The benchmark uses this too, so it knows nothing of the test runner.

export const NGINX = '/usr/sbin/nginx';

const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

const configuration = (port: number, upstreamPorts: number[]) => `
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
    send_timeout 20m;
    proxy_connect_timeout 2s;
    proxy_read_timeout 10m;
    proxy_http_version 1.1;
    proxy_set_header X-Forwarded-For $remote_addr;
    proxy_set_header Upgrade $http_upgrade;
    proxy_set_header Connection $http_connection;
    location / { proxy_pass http://complaints; }
  }
}`;

/** Writes the manual's configuration into `folder`, and gives the arguments that run it. */
export async function prepareNginx(folder: string, upstreamPorts: number[]) {
  const [port] = await freePorts(1);
  writeFileSync(join(folder, 'nginx.conf'), configuration(port!, upstreamPorts));
  const args = ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log'];
  return { args, url: `http://127.0.0.1:${port}` };
}
