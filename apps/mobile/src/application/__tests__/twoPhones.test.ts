import { randomUUID } from 'node:crypto';

import { STAND_IN_CODE, withStandIn } from '../../test-utils';
import { cutLink, seededRandom } from '../../test-utils/link';
import { deliver } from '../../test-utils/native/fetch';
import { eventually, filledForm, pause, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const SEEDS = process.env.FAULT_SEED ? [Number(process.env.FAULT_SEED)] : [20270107, 31415926, 777];
const STEPS = 120;

const byId = (a, b) => a.id.localeCompare(b.id);

/** Launches the app on one of two phones. Each launch has modules of its own, so both run at once. */
async function launch(device, dropsEvent) {
  if (device.app) {
    device.fakePhone.launch++;
    device.fakePhone.listeners.clear();
    device.app.openAccount().end();
  }
  globalThis.fakePhone = device.fakePhone;
  jest.resetModules();
  const sockets = require('socket.io-client');
  const { io } = sockets;
  sockets.io = (...settings) => {
    const socket = io(...settings);
    const on = socket.on.bind(socket);
    socket.on = (name, listener) =>
      on(name, /connect/.test(name) ? listener : (...what) => dropsEvent() || listener(...what));
    return socket;
  };
  app.load();
  Object.assign(device, { app: { ...app }, fakePhone: globalThis.fakePhone });
  app.watchDevice();
  await app.launch();
}

const copyOn = (device) => device.app.useTracking.getState().requests;

async function allPages(path, citizen) {
  const items = [];
  for (let query = ''; query !== null;) {
    const page = await standIn.call(path + query, citizen);
    items.push(...page.items);
    query = page.next && `?before=${page.next}`;
  }
  return items.reverse();
}

/** Read through the routes that the feed does not use. */
async function serverCopy(citizen) {
  const notifications = await allPages('/notifications', citizen);
  const { items } = await standIn.call('/requests', citizen);
  const reading = items.sort(byId).map(async ({ id }) => ({
    ...(await standIn.call(`/requests/${id}`, citizen)),
    messages: await allPages(`/requests/${id}/messages`, citizen),
    notifications: notifications
      .filter(({ requestId }) => requestId === id)
      .map(({ titleAr, titleEn, ...rest }) => rest),
  }));
  return Promise.all(reading);
}

function shownOn(device) {
  const { unreadOf } = require('../../domain/trackedRequests');
  return copyOn(device)
    .map((request) => ({ ...request, unreadCount: unreadOf(request).length }))
    .sort(byId);
}

// The tracking code is the same on both platforms.
const onAndroid = process.env.EXPO_OS === 'android' ? test : test.skip;

onAndroid.each(SEEDS)(
  'two phones end equal to the server, and read it all offline (seed %i)',
  async (seed) => {
    const [random, luck] = [seededRandom(seed), seededRandom(seed + 1)];
    const oneOf = (items) => items[Math.floor(random() * items.length)];
    let faults = 0;
    const dropsEvent = () => luck() < faults;
    globalThis.fetch = async (url, options) => {
      if (luck() >= faults) return deliver(url, options);
      const roll = faults === 1 ? 0 : luck();
      if (roll < 0.25) return cutLink();
      if (roll < 0.5) return Response.json({ code: 'internal' }, { status: 500 });
      const reply = await deliver(url, options);
      return roll < 0.75 ? cutLink() : pause(80, reply);
    };

    await app.kill();
    const ownPhone = globalThis.fakePhone;
    const citizen = await standIn.registerCitizen();
    const devices = [{}, {}];
    for (const device of devices) {
      await launch(device, dropsEvent);
      await app.logIn(citizen);
      await app.verifyCode(STAND_IN_CODE);
    }

    const { reviewer } = standIn;
    const fields = {
      ...filledForm('detainee', 'Taken.'),
      dateOfBirth: '1992',
      detentionDate: '2013',
    };
    const body = { id: randomUUID(), type: 'detainee', fields };
    await reviewer.assign((await standIn.call('/requests', { ...citizen, body })).id, 'prisons');

    const staff = (act) => async () => {
      const { items } = await standIn.call('/requests', citizen);
      await act(oneOf(items).id).catch((error) => expect(error.message).toContain('409'));
    };
    const write = staff((id) => reviewer.sendMessage(id, 'Any news?'));
    const move = staff((id) =>
      reviewer.setStatus(id, oneOf(['needsInfo', 'needsInfo', 'resolved', 'closed']), 'A note.')
    );
    function read(device) {
      const update = oneOf(copyOn(device).flatMap(({ notifications }) => notifications));
      if (update) device.app.markRead(update.requestId, update.kind, update.at);
    }
    const actions = [
      ...[write, write, move, move, read, read, read],
      staff((id) => reviewer.assign(id, oneOf(['prisons', 'police']))),
      staff(async (id) => {
        for (let left = random() * 120; left > 0; left--) await reviewer.sendMessage(id, `${left}`);
      }),
      ({ app }) => app.refresh(),
      (device) => random() < 0.5 && launch(device, dropsEvent),
      async ({ app }) => {
        const service = oneOf(['complaint', 'travelBan']);
        app.beginFiling(service);
        app.editFiling(service, { values: filledForm(service, 'Nobody answered at the counter.') });
        await app.submitFiling(service).catch(({ code }) => expect(code).toBe('offline'));
      },
      async (device) => {
        const request = oneOf(copyOn(device));
        if (!request) return;
        Object.assign(app, device.app);
        const id = app.write(request.id, 'Here it is.');
        await app.sendMessage(id).catch(({ code }) => expect(code).toBe('offline'));
      },
    ];

    try {
      faults = 0.25;
      for (let step = 0; step < STEPS; step++) {
        await oneOf(actions)(oneOf(devices));
        await pause(random() * 60);
      }

      faults = 0;
      for (const { app } of devices) {
        await app.requireOnline();
        app.openAccount().worker.hurry();
      }
      // One event that gets through makes up for all that were dropped.
      await standIn.call('/requests', { ...citizen, body: { ...body, id: randomUUID() } });
      const expected = await eventually(async () => {
        for (const { app } of devices) {
          const { drafts, readMarks } = app.useOutbox.getState();
          const waiting = Object.values(drafts).filter((each) => each.queuedAt && !each.refusal);
          expect([...waiting, ...readMarks]).toEqual([]);
        }
        const copy = await serverCopy(citizen);
        for (const device of devices) {
          expect(shownOn(device)).toEqual(copy);
          expect(device.app.useTracking.getState()).toMatchObject({ stale: false, pulling: false });
        }
        return copy;
      });

      faults = 1;
      for (const device of devices) {
        await launch(device, dropsEvent);
        expect(shownOn(device)).toEqual(expected);
      }
    } finally {
      for (const { app } of devices) app.openAccount().end();
      globalThis.fakePhone = ownPhone;
    }
  },
  180_000
);
