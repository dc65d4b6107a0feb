import { defaultDepartments } from '@complaints/contracts';

import { phone, STAND_IN_CODE, withStandIn } from '../../test-utils';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

const PROMPT = { message: 'Unlock', cancel: 'Cancel' };

describe.each(['strong', 'weak'])('acceptance check 1, with a %s sensor', (sensor) => {
  let registered = sensor === 'strong' ? 100 : 200;
  let token;

  beforeEach(async () => {
    phone.state.sensor = sensor;
    await app.open();
    await app.register({
      fullName: 'Samira Haddad',
      nationalId: null,
      phone: `+963933000${registered++}`,
      password: 'كلمةسرية١٢',
      locale: 'en',
    });
    await app.verifyCode(STAND_IN_CODE);
    expect(app.useSession.getState()).toMatchObject({ phase: 'signedIn', offerBiometrics: true });
    await app.setBiometrics(true, PROMPT);
    expect(phone.state.prompts).toEqual(['Unlock']);
    token = app.openAccount().token;
    await app.restart();
  });

  test('registering offers biometrics, which then unlock the app', async () => {
    expect(app.phase()).toBe('locked');
    await app.unlock(PROMPT);
    expect(app.phase()).toBe('signedIn');
    await app.synced();
    expect(app.requests()).toEqual([]);
  });

  test('three failures fall back to the password, and cancelling is not one', async () => {
    for (const touch of ['fail', 'cancel', 'fail']) {
      phone.willTouch(touch);
      await app.unlock(PROMPT);
      expect(app.phase()).toBe('locked');
    }
    phone.willTouch('fail');
    await app.unlock(PROMPT);
    expect([app.phase(), app.isNoticeWaiting('usePassword')]).toEqual(['signedOut', true]);
    expect(JSON.stringify([...phone.state.keychain])).not.toContain(token);
  });
});

test('acceptance check 6: an assignment is pushed, and its tap names the request', async () => {
  await app.open();
  await app.signIn(await standIn.registerCitizen());
  await app.registerForPush('Updates');
  await app.type('complaint', filledForm('complaint', 'Nobody answered at the counter.'));
  const requestId = await app.file('complaint');
  await app.synced();
  const [received, opened] = [jest.fn(), jest.fn()];
  app.onPushReceived(received);
  app.onPushOpened(opened);

  const departmentId = defaultDepartments[1].id;
  await standIn.reviewer.assign(requestId, departmentId);
  await eventually(() => {
    expect(phone.state.tray).toHaveLength(1);
    expect(app.request(requestId)).toMatchObject({
      status: 'underReview',
      departmentId,
      events: [{ toStatus: 'submitted' }, { toStatus: 'underReview' }],
    });
  });
  phone.tapNotification();
  expect(received.mock.calls).toMatchObject([[{ requestId }]]);
  expect(opened.mock.calls).toMatchObject([[{ requestId }]]);

  await app.logOut();
  expect(phone.state.tray).toEqual([]);
});
