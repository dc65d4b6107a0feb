import { services } from '@complaints/contracts';

import { samplePdf, withStandIn } from '../../test-utils';
import { filledForm, pause, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const FILINGS = 500;
// Under the limit of five open requests a service, so that a duplicate would not be refused.
const FILINGS_PER_CITIZEN = 12;
const SEED = Number(process.env.FAULT_SEED ?? 20270106);

/** The chance of each, for every upload and submission. */
const FAULTS = {
  callDropped: 0.07,
  replyDropped: 0.07,
  delayed: 0.06,
  arrivesLate: 0.04,
  repeated: 0.06,
  sessionExpired: 0.012,
  killedBeforeCall: 0.008,
  killedBeforeReply: 0.008,
  killedAfterReply: 0.008,
};

function seededRandom(seed) {
  let state = seed;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** Spoils the calls that file a request. `onKill` is told when the power should go. */
function spoilLink(random) {
  const send = fetch;
  const sendOffPhone = outsideJest.globals.fetch;
  const link = { met: {}, stragglers: [], onKill() {} };
  const lose = () => Promise.reject(new TypeError('Network request failed'));
  const kill = () => new Promise(() => link.onKill());

  globalThis.fetch = async (url, options) => {
    if (options?.method !== 'POST' || !url.includes('/requests')) return send(url, options);
    let roll = random();
    const fault = Object.keys(FAULTS).find((name) => (roll -= FAULTS[name]) < 0);
    const wait = random() * 30;
    if (fault) link.met[fault] = (link.met[fault] ?? 0) + 1;
    const deliver = async () => (await sendOffPhone(url, { ...options, signal: null })).text();

    if (fault === 'callDropped') return lose();
    if (fault === 'replyDropped') return deliver().then(lose);
    if (fault === 'killedBeforeCall') return kill();
    if (fault === 'killedBeforeReply') return deliver().then(kill);
    if (fault === 'delayed') await pause(wait);
    if (fault === 'repeated') link.stragglers.push(deliver(), pause(wait).then(deliver));
    if (fault === 'arrivesLate') {
      link.stragglers.push(pause(wait).then(deliver));
      return lose();
    }
    if (fault === 'sessionExpired') {
      const token = options.headers.Authorization.replace('Bearer ', '');
      await standIn.call('/auth/logout', { token, body: {} });
    }
    const reply = await send(url, options);
    if (fault === 'killedAfterReply') setImmediate(link.onKill);
    return reply;
  };
  return link;
}

/** A citizen who keeps trying, and rewrites the text whenever the app allows it. */
async function fileStubbornly({ link, random, citizen, number }) {
  const service = services[number % services.length];
  const files = Array.from({ length: Math.floor(random() * 3) }, (_, index) =>
    samplePdf({ name: `ورقة ${number}-${index}.pdf`, sizeBytes: 100 + number * 3 + index })
  );
  let text;

  async function attempt(tries) {
    const draft = app.draftAt(service);
    if (!draft?.frozenBody) {
      // Only a kill just after the confirmation may leave no draft; the final count proves it.
      if (tries > 0 && !draft) return;
      text = `Filing ${number}, wording ${tries}: لم يرد أحد 😀`;
      await app.type(service, filledForm(service, text), 'review');
      const has = ({ name }) => draft?.files.some(({ fileName }) => fileName === name);
      const missing = files.filter((file) => !has(file));
      if (missing.length > 0) await app.attach(service, ...missing);
    }
    const taps = tries % 2 === number % 2 ? [1] : [1, 2];
    await Promise.all(taps.map(() => app.submitFiling(service)));
  }

  for (let tries = 0; tries < 40; tries++) {
    if (app.phase() === 'signedOut') {
      // Past the hourly limit on codes.
      await standIn.advanceClock(3600);
      await app.signIn(citizen);
    }
    const killed = new Promise((resolve) => (link.onKill = () => resolve('killed')));
    const outcome = await Promise.race([attempt(tries).catch((error) => error), killed]);
    if (outcome === 'killed') await app.restart();
    else if (!outcome) {
      const sent = files.map(({ name, bytes }) => `${name} ${bytes.length}`);
      return { type: service, text, files: sent };
    } else if (!['offline', 'unauthorized', 'cancelled'].includes(outcome.code)) throw outcome;
  }
  throw new Error(`Filing ${number} never got through.`);
}

async function filedBy({ token }) {
  const { items } = await standIn.call('/requests', { token });
  const requests = await Promise.all(items.map(({ id }) => standIn.reviewer.read(id)));
  return requests
    .sort((a, b) => a.refNo.localeCompare(b.refNo))
    .map(({ type, fields, attachments }) => ({
      type,
      text: fields.description ?? fields.reason,
      files: attachments.map(({ fileName, sizeBytes }) => `${fileName} ${sizeBytes}`).sort(),
    }));
}

// The filing code is the same on both platforms.
const onAndroid = process.env.EXPO_OS === 'android' ? test : test.skip;

onAndroid(
  `${FILINGS} filings on a bad link each arrive once and whole (seed ${SEED})`,
  async () => {
    const random = seededRandom(SEED);
    const link = spoilLink(seededRandom(SEED + 1));
    await app.open();

    for (let number = 0; number < FILINGS;) {
      const citizen = await standIn.registerCitizen({ phone: `+963944${100_000 + number}` });
      const expected = [];
      while (expected.length < FILINGS_PER_CITIZEN && number < FILINGS) {
        expected.push(await fileStubbornly({ link, random, citizen, number: number++ }));
      }
      await Promise.all(link.stragglers.splice(0));
      expect(await filedBy(citizen)).toEqual(expected);
      expect(app.allDrafts()).toEqual([]);
      await app.logOut();
    }
    expect(Object.keys(link.met).sort()).toEqual(Object.keys(FAULTS).sort());
  },
  300_000
);
