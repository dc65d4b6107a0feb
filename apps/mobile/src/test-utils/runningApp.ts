// The app's use cases without its screens, opened and killed as on a phone.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { defaultDepartments } from '@complaints/contracts';

import { phone } from './phone';
import { STAND_IN_CODE } from './standIn';

export { pause };

const USE_CASES = readdirSync(join(__dirname, '../application'), { recursive: true }).filter(
  (name) => name.endsWith('.ts') && !name.includes('__tests__')
);

/** Retries an assertion until it holds. */
export async function eventually(assertion) {
  const deadline = Date.now() + 15_000;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(10);
    }
  }
}

/** A valid form for the service, with `text` as its long answer. */
export function filledForm(service, text) {
  const date = { day: '27', month: '3', year: '2007' };
  const person = { fullName: 'يوسف الحداد', motherName: 'Maryam Khoury', dateOfBirth: date };
  return {
    complaint: {
      subject: 'service',
      departmentId: defaultDepartments[0].id,
      incidentDate: date,
      incidentPlace: 'Harbour office',
      description: text,
    },
    travelBan: {
      ...person,
      nationalId: '01020304050',
      passportNumber: 'N0012345',
      countryOfResidence: 'DE',
      reason: text,
    },
    detainee: {
      ...person,
      relationship: 'child',
      detentionDate: { day: '', month: '', year: '2013' },
      description: text,
    },
  }[service];
}

/** Call at the top of a test file. Gives the exports of the use cases of the current launch. */
export function withRunningApp() {
  const timers = new Set();
  const { setTimeout: startTimer, fetch: phoneFetch } = globalThis;

  const app = {
    /** For a test that renders the app, which then launches by itself. */
    load() {
      for (const name of USE_CASES) Object.assign(app, require(`../application/${name}`));
    },
    async open() {
      app.load();
      app.watchDevice();
      await app.launch();
    },
    async kill() {
      await phone.killApp();
      timers.forEach((timer) => clearTimeout(timer));
      timers.clear();
    },
    async restart() {
      await app.kill();
      await app.open();
    },
    async signIn({ phone: number, password }) {
      await app.logIn({ phone: number, password });
      await app.verifyCode(STAND_IN_CODE);
    },
    phase: () => app.useSession.getState().phase,
    /** Resolves once the change is on disk. */
    async type(service, values, step = 'details') {
      app.beginFiling(service);
      app.editFiling(service, { values, step });
      await app.saveAllDrafts();
    },
    allDrafts: () => Object.values(app.useOutbox.getState().drafts),
    requests: () => app.useTracking.getState().requests,
    request: (id) => app.requests().find((request) => request.id === id),
    job: (id) => app.openAccount().stores.jobs.getState()[id],
    /** Resolves once the files are prepared, with the names and causes of those refused. */
    async attach(key, ...files) {
      phone.willPick(...files);
      await app.addFiles(key, 'documents');
      return app.prepared(key);
    },
    async prepared(key) {
      const pending = () => app.draftAt(key).pendingFiles;
      await eventually(() => expect(pending().filter(({ refusal }) => !refusal)).toEqual([]));
      return pending().map(({ name, refusal }) => [name, refusal]);
    },
    uploaded: (key) =>
      eventually(() => {
        for (const file of app.draftAt(key).files) expect(file.uploadState).toBe('done');
      }),
    /** Presses Submit, and gives the request's id once it is filed. Rejects with a refusal. */
    async file(service) {
      const { id } = app.draftAt(service);
      await app.submitFiling(service);
      await eventually(() => expect(app.draftAt(service)?.queuedAt).toBeFalsy());
      return app.draftAt(service) ? Promise.reject(app.draftAt(service).refusal) : id;
    },
    /** Types in a chat's box, and gives the message's id. */
    write(requestId, text) {
      app.beginMessage(requestId);
      const { id } = app.allDrafts().find((each) => each.requestId === requestId && !each.queuedAt);
      app.editMessage(id, text);
      return id;
    },
    synced() {
      app.refresh();
      const idle = { stale: false, pulling: false };
      return eventually(() => expect(app.useTracking.getState()).toMatchObject(idle));
    },
  };

  beforeEach(() => {
    // A killed app's timers die with it.
    globalThis.setTimeout = (...args) => {
      const timer = startTimer(...args);
      timers.add(timer);
      return timer;
    };
  });

  afterEach(async () => {
    await app.kill();
    Object.assign(globalThis, { setTimeout: startTimer, fetch: phoneFetch });
  });

  return app;
}
