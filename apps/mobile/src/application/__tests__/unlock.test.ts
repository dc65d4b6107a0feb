import { phone, STAND_IN_CODE, withStandIn } from '../../test-utils';
import { withRunningApp } from '../../test-utils/runningApp';

withStandIn();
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
