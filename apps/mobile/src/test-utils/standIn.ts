import { spawn } from 'node:child_process';
import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

export const STAND_IN_CODE = '123456';

const CLI = join(__dirname, '../../../server/dist/cli.js');

function printedAddress(server) {
  return new Promise((resolve, reject) => {
    let printed = '';
    server.stdout.on('data', (chunk) => {
      printed += chunk;
      const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(printed);
      if (address) resolve(address[0]);
    });
    server.on('exit', () => reject(new Error(`The stand-in did not start.\n${printed}`)));
  });
}

/** Call at the top of a test file: the real server, in memory, with the app pointed at it. */
export function withStandIn(settings = {}) {
  const adminToken = randomBytes(24).toString('hex');
  let server;

  /** Off the phone's link, so it works while the phone is offline. Rejects on a refusal. */
  async function call(path, { token, body } = {}) {
    const response = await outsideJest.globals.fetch(standIn.address + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status} ${text}`);
    return text ? JSON.parse(text) : null;
  }

  const admin = (path, body?) => call(`/admin${path}`, { token: adminToken, body });

  /** A reviewer's file. Gives its id. */
  async function upload(requestId, { name, bytes }) {
    const { fetch, Blob, Response } = outsideJest.globals;
    // Node's own FormData, since the global one is the phone's.
    const type = { 'content-type': 'application/x-www-form-urlencoded' };
    const body = await new Response('', { headers: type }).formData();
    body.set('id', randomUUID());
    body.set('fileName', name);
    body.set('file', new Blob([bytes]));
    const headers = { authorization: `Bearer ${adminToken}` };
    const url = `${standIn.address}/admin/requests/${requestId}/attachments`;
    return (await (await fetch(url, { method: 'POST', headers, body })).json()).id;
  }

  const standIn = {
    address: '',
    call,
    async registerCitizen(details = {}) {
      const citizen = {
        fullName: 'Samira Haddad',
        phone: `+963944${randomInt(100_000, 1_000_000)}`,
        password: 'olive tree 42',
        locale: 'en',
        ...details,
      };
      const { challengeId } = await call('/auth/register', { body: citizen });
      const body = { challengeId, code: STAND_IN_CODE };
      return { ...citizen, ...(await call('/auth/otp/verify', { body })) };
    },
    advanceClock: (advanceSeconds) => admin('/clock', { advanceSeconds }),
    texts: async () => (await admin('/texts')).items,
    reviewer: {
      list: async () => (await admin('/requests')).items,
      read: (id) => admin(`/requests/${id}`),
      assign: (id, departmentId) => admin(`/requests/${id}/assign`, { departmentId }),
      setStatus: (id, status, note?, attachmentIds?) =>
        admin(`/requests/${id}/status`, { status, note, attachmentIds }),
      upload,
      sendMessage: (id, body) => admin(`/requests/${id}/messages`, { body }),
    },
  };

  beforeAll(async () => {
    const env = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: ':memory:', ADMIN_TOKEN: adminToken };
    server = spawn(process.execPath, [CLI, 'stand-in'], {
      env: { ...process.env, ...env, CALLS_PER_MINUTE: '1000000', ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    standIn.address = await printedAddress(server);
    process.env.EXPO_PUBLIC_SERVER_URL = standIn.address;
  });

  afterAll(async () => {
    if (server.kill('SIGKILL')) await once(server, 'exit');
  });

  return standIn;
}
