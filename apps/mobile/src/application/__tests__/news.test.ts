import { phone, STAND_IN_CODE, withStandIn } from '../../test-utils';
import { intercept } from '../../test-utils/link';
import { eventually, filledForm, pause, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const DAY_SECONDS = 24 * 60 * 60;
const NEWS = /^GET \/news$/;

let citizen;
let requestId;

const storedToken = () => phone.state.keychain.get('app/newsToken')?.value;
const newsToken = () => JSON.parse(storedToken()).token;
const runCheck = () => require('expo-background-task').runScheduledTasks();
const expectScheduled = (on) => eventually(() => expect(phone.state.scheduledTasks.size).toBe(+on));

/** What index.ts does as the bundle loads. */
function loadBundle() {
  app.load();
  require('../../device/push/backgroundCheck').defineBackgroundCheck(app.checkForNews);
}

async function open() {
  await app.kill();
  Object.assign(phone.state, { appState: 'active', screenLocked: false });
  loadBundle();
  await app.open();
  if (app.phase() === 'signedIn') await app.registerForPush('Updates');
}

/** Gives the titles of what it put in the tray. */
async function checkWhileClosed() {
  await app.kill();
  Object.assign(phone.state, { appState: 'background', screenLocked: true, tray: [] });
  loadBundle();
  expect(await runCheck()).not.toContain('failed');
  return phone.state.tray.map(({ content }) => content.title);
}

beforeEach(async () => {
  await open();
  await app.signIn((citizen = await standIn.registerCitizen()));
  await app.type('detainee', filledForm('detainee', 'Taken in June.'));
  requestId = await app.file('detainee');
  await standIn.reviewer.assign(requestId, 'prisons');
  await app.synced();
  await app.registerForPush('Updates');
});

test('nothing is asked or scheduled until the citizen allows it, nor after they stop it', async () => {
  expect([phone.state.asked, storedToken()]).toEqual([[], undefined]);
  await app.askToNotify();
  await expectScheduled(true);
  expect([...phone.state.scheduledTasks.values()]).toEqual([{ minimumInterval: 15 }]);

  phone.state.allows.notifications = false;
  const news = intercept(NEWS);
  await checkWhileClosed();
  expect(news.calls).toEqual([]);
  await open();
  await expectScheduled(false);
});

describe('with notifications allowed', () => {
  beforeEach(async () => {
    app.markRead(requestId, 'status', app.request(requestId).updatedAt);
    await eventually(async () =>
      expect((await standIn.reviewer.read(requestId)).unreadCount).toBe(0)
    );
    await app.askToNotify();
    await expectScheduled(true);
  });

  test('each update is told once, whether the socket or the check finds it first', async () => {
    const { refNo } = app.request(requestId);
    phone.state.tray = [];
    await standIn.reviewer.sendMessage(requestId, 'By the socket.');
    await eventually(() => expect(phone.state.tray).toHaveLength(1));
    expect(await checkWhileClosed()).toEqual([]);

    await standIn.reviewer.sendMessage(requestId, 'By the check.');
    await standIn.reviewer.setStatus(requestId, 'needsInfo', 'Which checkpoint?');
    expect(await checkWhileClosed()).toEqual([`Update on request ${refNo}`]);
    expect(phone.state.tray[0].content.data).toMatchObject({ requestId, kind: 'status' });
    expect(await checkWhileClosed()).toEqual([]);

    await open();
    await app.synced();
    await app.synced();
    expect([app.request(requestId).status, phone.state.tray]).toEqual(['needsInfo', []]);
  });

  test('a push leaves the tray once another phone has read all that it told of', async () => {
    const readElsewhere = async (kind) => {
      const body = { kind, upTo: (await standIn.reviewer.read(requestId)).updatedAt };
      await standIn.call(`/requests/${requestId}/read`, { token: citizen.token, body });
    };
    await app.kill();
    await standIn.reviewer.sendMessage(requestId, 'Come on Sunday.');
    await standIn.reviewer.setStatus(requestId, 'needsInfo', 'Which checkpoint?');
    await checkWhileClosed();

    await readElsewhere('message');
    await open();
    await app.synced();
    expect(phone.state.tray).toHaveLength(1);
    await readElsewhere('status');
    await eventually(() => expect(phone.state.tray).toEqual([]));
  });

  test('a check with no link fails, and the next one tells', async () => {
    await app.kill();
    await standIn.reviewer.sendMessage(requestId, 'Come on Sunday.');
    phone.goOffline();
    loadBundle();
    expect(await runCheck()).toEqual(['failed']);
    phone.goOnline();
    expect(await checkWhileClosed()).toHaveLength(1);
  });

  test('a launch on a locked phone waits for the foreground, and asks for no new token', async () => {
    const token = newsToken();
    await checkWhileClosed();
    const opening = app.open();
    await pause(200);
    expect(app.phase()).toBe('launching');
    phone.state.screenLocked = false;
    phone.toForeground();
    await opening;
    await app.synced();
    expect([app.phase(), newsToken()]).toEqual(['signedIn', token]);
  });

  test('it runs on after the answer, and stops once every request is closed', async () => {
    await standIn.reviewer.setStatus(requestId, 'rejected', 'No record was found.');
    await app.synced();
    await expectScheduled(true);
    await standIn.reviewer.setStatus(requestId, 'closed');
    await expectScheduled(false);
  });

  test('logout stops it, silences a check under way, and ends the token', async () => {
    const token = newsToken();
    await app.kill();
    await standIn.reviewer.sendMessage(requestId, 'Come on Sunday.');
    intercept(/^GET \/changes$/, () => new Promise(() => {}));
    intercept(NEWS, (send) => send().finally(() => app.logOut()));
    await open();
    await runCheck();
    await expectScheduled(false);
    expect([phone.state.tray, storedToken()]).toEqual([[], undefined]);
    await eventually(() => expect(standIn.call('/news', { token })).rejects.toThrow('401'));
  });

  test('it outlives an expired session, until another account signs in', async () => {
    await app.kill();
    await standIn.advanceClock(31 * DAY_SECONDS);
    await open();
    await eventually(() => expect(phone.state.keychain.has('app/session')).toBe(false));
    await standIn.reviewer.sendMessage(requestId, 'Come on Sunday.');
    expect(await checkWhileClosed()).toHaveLength(1);

    await open();
    await app.signIn(await standIn.registerCitizen());
    await expectScheduled(false);
    expect([phone.state.tray, storedToken()]).toEqual([[], undefined]);
  });

  test.each(['password', 'phone'])('it still hears after a change of %s', async (changed) => {
    const [token, { password }] = [newsToken(), citizen];
    if (changed === 'password') {
      await app.changePassword({ oldPassword: password, newPassword: 'fig tree 43' });
    } else {
      await app.askPhoneChange({ phone: '+963933000300', password });
      await app.verifyCode(STAND_IN_CODE);
    }
    await eventually(() => expect(newsToken()).not.toBe(token));
    await app.kill();
    await standIn.reviewer.sendMessage(requestId, 'Come on Sunday.');
    expect(await checkWhileClosed()).toHaveLength(1);
  });

  test('a closed app that hears of the deletion erases the drafts and the key', async () => {
    await app.type('complaint', filledForm('complaint', 'Nobody answered at the counter.'));
    await app.kill();
    const ofAccount = () =>
      [...phone.state.asyncStorage.keys(), ...phone.state.keychain.keys()].filter((name) =>
        name.includes(citizen.user.id)
      );
    expect(ofAccount().length).toBeGreaterThan(1);
    const { token } = citizen;
    const { challengeId } = await standIn.call('/account/deletion', { token, body: {} });
    await standIn.call('/auth/otp/verify', { token, body: { challengeId, code: STAND_IN_CODE } });

    await checkWhileClosed();
    await expectScheduled(false);
    expect([ofAccount(), storedToken()]).toEqual([[], undefined]);
    await open();
    await eventually(() => expect(app.isNoticeWaiting('deleted')).toBe(true));
  });
});
