import { createHash, randomFillSync } from 'node:crypto';

import { services } from '@complaints/contracts';

import { phone, samplePdf, withStandIn } from '../../test-utils';
import { cutLink, intercept, seededRandom } from '../../test-utils/link';
import { deliver } from '../../test-utils/native/fetch';
import { filledForm, pause, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const FILINGS = 500;
// Under the limit of five open requests a service, so that a duplicate would not be refused.
const FILINGS_PER_CITIZEN = 12;
const SEED = Number(process.env.FAULT_SEED ?? 20270106);

/** The chance of each, for every submission and every part of a file. */
const LINK_FAULTS = {
  callCut: 0.07,
  replyCut: 0.07,
  delayed: 0.05,
  arrivesLate: 0.04,
  repeated: 0.05,
  diskFull: 0.01,
  sessionExpired: 0.005,
  killedBeforeCall: 0.003,
  killedBeforeReply: 0.003,
  killedAfterReply: 0.003,
};

/** The chance of each, a random moment after the files are picked, after Submit and after the body has left. */
const INTERRUPTIONS = { kill: 0.02, startOver: 0.05, cancel: 0.06, logOut: 0.02 };

const met = new Set();

function draw(random, chances) {
  let roll = random();
  const drawn = Object.keys(chances).find((name) => (roll -= chances[name]) < 0);
  if (drawn) met.add(drawn);
  return drawn;
}

const describeFile = (name, bytes) => `${name} ${createHash('sha1').update(bytes).digest('hex')}`;

function spoilLink(random) {
  const link = { stragglers: [], powerCut: false };
  const kill = () => new Promise(() => (link.powerCut = true));
  intercept(/^POST \/requests/, async (send, { url, options }) => {
    const fault = draw(random, LINK_FAULTS);
    const wait = random() * 30;
    const arrive = async () => (await deliver(url, { ...options, signal: null })).text();

    if (fault === 'callCut') return cutLink();
    if (fault === 'replyCut') return arrive().then(cutLink);
    if (fault === 'diskFull') return Response.json({ code: 'storageFull' }, { status: 507 });
    if (fault === 'killedBeforeCall') return kill();
    if (fault === 'killedBeforeReply') return arrive().then(kill);
    if (fault === 'delayed') await pause(wait);
    if (fault === 'repeated') link.stragglers.push(arrive(), pause(wait).then(arrive));
    if (fault === 'arrivesLate') {
      link.stragglers.push(pause(wait).then(arrive));
      return cutLink();
    }
    if (fault === 'sessionExpired') {
      const token = options.headers.Authorization.replace('Bearer ', '');
      await standIn.call('/auth/logout', { token, body: {} }).catch(() => {});
    }
    const reply = await send();
    link.powerCut ||= fault === 'killedAfterReply';
    return reply;
  });
  return link;
}

/** A restless citizen, who rewrites the text whenever the app allows it. Gives what was last submitted. */
async function fileRestlessly({ link, random, citizen, number }) {
  const service = services[number % services.length];
  const files = Array.from({ length: Math.floor(random() * 3) }, (_, index) => {
    const sizeBytes = 100 + Math.floor(random() ** 3 * 200_000);
    const file = samplePdf({ name: `ورقة ${number}-${index}.pdf`, sizeBytes });
    randomFillSync(file.bytes, 16);
    return file;
  });
  const draft = () => app.draftAt(service);
  let submitted = null;
  let late = false;

  async function interrupt() {
    const [what, wait] = [draw(random, INTERRUPTIONS), random() * 12];
    if (!what) return false;
    await pause(wait);
    if (what === 'kill') link.powerCut = true;
    else if (what === 'logOut') await app.logOut();
    else if (draft()) {
      // The app offers these two only until the body has left, and must ignore them after it.
      if (!draft().dispatched) submitted = null;
      await (what === 'cancel' ? app.cancelFiling(service) : app.discardDraft(service));
    }
    return true;
  }

  async function writeAndSubmit(wording) {
    const text = `Filing ${number}, wording ${wording}: لم يرد أحد 😀`;
    await app.type(service, filledForm(service, text), 'review');
    if (!draft()) return;
    const held = [...draft().files, ...draft().pendingFiles.filter(({ refusal }) => !refusal)];
    const missing = files.filter(({ name }) => held.every((f) => (f.fileName ?? f.name) !== name));
    phone.willPick(...missing);
    const picking = app.addFiles(service, 'documents');
    if (await interrupt()) return link.powerCut || picking;
    await picking;
    await app.requireOnline();
    if (!draft() || draft().pendingFiles.some(({ refusal }) => refusal)) return;
    const { id } = draft();
    await app.submitFiling(service);
    submitted = { id, text };
    await interrupt();
  }

  for (let turn = 0, giveUpAt = Date.now() + 60_000; Date.now() < giveUpAt; turn++) {
    if (link.powerCut) {
      await app.kill();
      link.powerCut = false;
      await app.open();
    } else if (app.phase() === 'signedOut') {
      // Past the hourly limit on codes.
      await standIn.advanceClock(3600);
      await app.signIn(citizen);
    } else if (draft()?.queuedAt) {
      // Stands for the time that the app would wait by itself.
      app.openAccount().worker.hurry();
      await pause(2);
      if (draft()?.dispatched && !late) late = await interrupt().then(() => true);
    } else if (submitted && !draft()) {
      const sent = files.map(({ name, bytes }) => describeFile(name, bytes));
      return { ...submitted, type: service, files: sent };
    } else {
      // What was submitted finishes by itself, unless it names a file that a kill took.
      if (draft()?.pendingFiles.some(({ refusal }) => refusal === 'lost')) submitted = null;
      expect(submitted).toBeNull();
      await writeAndSubmit(turn).catch(
        (error) => app.phase() === 'signedOut' || Promise.reject(error)
      );
    }
  }
  throw new Error(`Filing ${number} never got through: ${JSON.stringify(draft())}`);
}

async function filedBy({ token }) {
  async function stored({ id, fileName }) {
    const headers = { authorization: `Bearer ${token}` };
    const answer = await deliver(`${standIn.address}/attachments/${id}`, { headers });
    return describeFile(fileName, Buffer.from(await answer.arrayBuffer()));
  }
  const { items } = await standIn.call('/requests', { token });
  const reading = items.reverse().map(async ({ id }) => {
    const { type, fields, attachments } = await standIn.reviewer.read(id);
    const files = (await Promise.all(attachments.map(stored))).sort();
    return { id, type, text: fields.description ?? fields.reason, files };
  });
  return Promise.all(reading);
}

// The filing code is the same on both platforms.
const onAndroid = process.env.EXPO_OS === 'android' ? test : test.skip;

onAndroid(
  `${FILINGS} filings on a bad link each arrive once and whole, and nothing else does (seed ${SEED})`,
  async () => {
    const random = seededRandom(SEED);
    const link = spoilLink(seededRandom(SEED + 1));
    await app.open();

    for (let number = 0; number < FILINGS;) {
      const citizen = await standIn.registerCitizen({ phone: `+963944${100_000 + number}` });
      const expected = [];
      while (expected.length < FILINGS_PER_CITIZEN && number < FILINGS) {
        expected.push(await fileRestlessly({ link, random, citizen, number: number++ }));
      }
      await Promise.all(link.stragglers.splice(0));
      expect(await filedBy(citizen)).toEqual(expected);
      expect(app.allDrafts()).toEqual([]);
      await app.logOut();
    }
    expect([...met].sort()).toEqual(Object.keys({ ...LINK_FAULTS, ...INTERRUPTIONS }).sort());
  },
  900_000
);
