import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { vi } from 'vitest';

import { tempFolder } from './folders';
import { freePorts, launch } from './processes';

const BEARERBOX = '/usr/sbin/bearerbox';
const SMSBOX = '/usr/sbin/smsbox';
const FAKESMSC = '/usr/lib/kannel/test/fakesmsc';

export const hasKannel = [BEARERBOX, SMSBOX, FAKESMSC].every(existsSync);

const configuration = ([admin, boxes, carrier, sendsms], queueLimit) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = test
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1
sms-outgoing-queue-limit = ${queueLimit}

group = smsc
smsc = fake
port = ${carrier}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = complaints
password = secret
`;

const patiently = (check) => vi.waitFor(check, { timeout: 15_000, interval: 50 });

function decode(coding, data) {
  if (coding === 'text') return data;
  const bytes = unescape(data.replaceAll('+', ' '));
  return Buffer.from(bytes, 'latin1').swap16().toString('utf16le');
}

/** A Kannel of this test's own on loopback, with no carrier until one is connected. */
export async function startKannel({ queueLimit = 100 } = {}) {
  const ports = await freePorts(4);
  const [admin, , carrierPort, sendsms] = ports;
  const file = join(tempFolder(), 'kannel.conf');
  writeFileSync(file, configuration(ports, queueLimit));
  const statusShows = (pattern) =>
    patiently(async () => {
      const status = await fetch(`http://127.0.0.1:${admin}/status.txt?password=test`);
      if (!pattern.test(await status.text())) throw new Error(`Kannel does not show ${pattern}`);
    });

  launch(BEARERBOX, [file]);
  await statusShows(/Status: running/);
  const smsbox = launch(SMSBOX, [file]);
  await statusShows(/smsbox:/);

  let carrier;
  const textTo = (phone) =>
    patiently(() => {
      const pattern = /Got message \d+: <\S+ (\S+) (text|ucs-2) ([^>]*)>/g;
      const got = [...carrier.printed.err.matchAll(pattern)].findLast(([, to]) => to === phone);
      return decode(got[2], got[3]);
    });

  return {
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=complaints&password=secret&from=1000`,
    smsbox,
    textTo,
    codeFor: async (phone) => (await textTo(phone)).match(/\d{6}/)[0],
    async connectCarrier() {
      const address = ['-H', '127.0.0.1', '-r', String(carrierPort)];
      carrier = launch(FAKESMSC, [...address, '-m', '0', '1 2 text unused']);
      await statusShows(/FAKE:\d+ \(online/);
    },
  };
}
