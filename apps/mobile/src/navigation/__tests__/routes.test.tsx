import { defaultDepartments } from '@complaints/contracts';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { en } from '../../i18n/en';
import { phone, samplePhoto, STAND_IN_CODE, withStandIn } from '../../test-utils';
import { eventually, filledForm, pause, withRunningApp } from '../../test-utils/runningApp';

// The app's own container, with its handle within the test's reach.
jest.mock('@react-navigation/native', () => {
  const library = jest.requireActual('@react-navigation/native');
  const container = library.createNavigationContainerRef();
  return { ...library, container, useNavigationContainerRef: () => container };
});

// Asked outright, the library looks for its native half.
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: () => {},
}));

// The first render also compiles every screen.
jest.setTimeout(180_000);

const standIn = withStandIn();
const app = withRunningApp();

const LONGER_THAN_A_TRANSITION_MS = 600;
const SENSITIVE = [
  'Register',
  'LogIn',
  'ForgotPassword',
  'VerifyCode',
  'NewPassword',
  'ChangePhone',
  'ChangePassword',
  'Requests',
  'Notifications',
  'Filing',
  'Confirmation',
  'RequestDetail',
  'Chat',
  'ImageViewer',
  'MyDetails',
];
const SENT_CODE = { purpose: 'login', phone: '+963944567890' };

let navigation;
let walked;

beforeEach(() => (walked = new Set(['Tabs'])));

async function showApp() {
  app.load();
  navigation = require('@react-navigation/native').container;
  const { App } = require('../../../App');
  // The server's replies arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<App />);
}

async function showAppAfterFirstLaunch() {
  phone.state.asyncStorage.set('preferences', '{"language":"en","tutorialSeen":true}');
  await showApp();
  await reach('Welcome');
}

const reach = (name) => eventually(() => expect(navigation.getCurrentRoute()?.name).toBe(name));

const press = async (name, role = 'button') =>
  fireEvent.press(await eventually(() => screen.getByRole(role, { name })));

async function expectGuarded(route) {
  await reach(route);
  walked.add(route);
  const blocked = SENSITIVE.includes(route);
  // Lifting is put off, so a block counts only if it outlasts that delay.
  if (blocked) await pause(LONGER_THAN_A_TRANSITION_MS);
  await eventually(() => expect([route, phone.state.captureBlocked]).toEqual([route, blocked]));
}

function expectEveryRouteWalked() {
  const { routeNames, routes } = navigation.getRootState();
  const all = [...routeNames, ...(routes[0].state?.routeNames ?? [])];
  expect(all.filter((name) => !walked.has(name))).toEqual([]);
}

async function push(route, params?) {
  await act(() => navigation.navigate(route, params));
  await expectGuarded(route);
}

async function popTo(route) {
  await act(() => navigation.goBack());
  await expectGuarded(route);
}

async function changeTab(tab) {
  await press(new RegExp(`^${en.tabs[tab]}`), 'tab');
  await expectGuarded(tab);
}

async function signInAndFile(...files) {
  await showAppAfterFirstLaunch();
  await app.signIn(await standIn.registerCitizen());
  await reach('Requests');
  await app.type('complaint', filledForm('complaint', 'Nobody answered at the counter.'));
  if (files.length > 0) await app.attach('complaint', ...files);
  const requestId = await app.file('complaint');
  app.dismissJustFiled(requestId);
  return requestId;
}

test('acceptance check 10: before sign-in, every screen with a phone, ID or password is blocked', async () => {
  await showApp();
  await expectGuarded('Language');
  await press(/English/);
  await expectGuarded('FirstTutorial');
  await press(en.signIn.skip);
  await expectGuarded('Welcome');
  await push('Register');
  await push('LogIn');
  await push('ForgotPassword', {});
  await push('NewPassword', { phone: SENT_CODE.phone, resetToken: 'token' });
  await push('VerifyCode', SENT_CODE);
  await press(en.tabs.Help);
  await expectGuarded('SignInHelp');
  await push('Tutorial');
  await popTo('SignInHelp');
  await popTo('VerifyCode');
  expectEveryRouteWalked();
});

test('acceptance check 10: the capture block follows pushes, pops and tab changes', async () => {
  const requestId = await signInAndFile(await samplePhoto());
  const [file] = app.request(requestId).attachments;
  await expectGuarded('Requests');
  await push('RequestDetail', { requestId });
  await push('Chat', { requestId });
  await push('ImageViewer', { file });
  for (const route of ['Chat', 'RequestDetail', 'Requests']) await popTo(route);

  await changeTab('New');
  for (const service of ['complaint', 'travelBan', 'detainee']) {
    await push('Filing', { service });
    await popTo('New');
  }
  await push('Confirmation', { requestId });
  await popTo('New');

  await changeTab('Notifications');
  await changeTab('Help');
  await push('Tutorial');
  await popTo('Help');

  await changeTab('Account');
  await push('MyDetails');
  for (const route of ['ChangePhone', 'ChangePassword', 'DeleteData']) {
    await push(route);
    await popTo('MyDetails');
  }
  await push('VerifyCode', SENT_CODE);
  await push('SignInHelp', {});
  for (const route of ['VerifyCode', 'MyDetails', 'Account']) await popTo(route);
  await changeTab('Requests');
  expectEveryRouteWalked();
});

test('acceptance check 1: registering leads to the biometric offer, then to the list', async () => {
  phone.state.sensor = 'strong';
  await showAppAfterFirstLaunch();
  await app.register({
    fullName: 'Samira Haddad',
    nationalId: null,
    phone: '+963933000100',
    password: 'olive tree 42',
    locale: 'en',
  });
  await app.verifyCode(STAND_IN_CODE);
  await expectGuarded('BiometricOffer');
  await press(en.signIn.enable);
  await expectGuarded('Requests');
  expect(phone.state.prompts).toHaveLength(1);

  await app.kill();
  phone.willTouch('cancel');
  await showApp();
  await expectGuarded('Unlock');
  await eventually(() => {
    expect(phone.state.prompts).toHaveLength(2);
    screen.getByRole('button', { name: en.signIn.unlock, busy: false, disabled: false });
  });
  await press(en.signIn.unlock);
  await expectGuarded('Requests');
});

test('acceptance check 6: a tapped push opens its request, also from a closed app', async () => {
  const requestId = await signInAndFile();
  await app.synced();
  await app.askToNotify();
  await standIn.reviewer.assign(requestId, defaultDepartments[1].id);
  await eventually(() => expect(phone.state.tray).toHaveLength(1));

  const [shown] = phone.state.tray;
  phone.tapNotification(shown);
  await reach('RequestDetail');
  expect(navigation.getCurrentRoute().params).toEqual({ requestId });
  await eventually(() => expect(phone.state.tray).toEqual([]));

  await app.kill();
  phone.tapNotification(shown);
  await showApp();
  await reach('RequestDetail');
  expect(navigation.getCurrentRoute().params).toEqual({ requestId });
});

test('a 401 leads to Log in, which says why, but not to the next person', async () => {
  const requestId = await signInAndFile();
  await push('RequestDetail', { requestId });
  const { token, api } = app.openAccount();
  await standIn.call('/auth/logout', { token, body: {} });
  await expect(api.account()).rejects.toBeDefined();
  await expectGuarded('LogIn');
  expect(screen.getByText(en.notice.expired)).toBeTruthy();
  await act(phone.toBackground);
  await act(phone.toForeground);
  expect(screen.queryByText(en.notice.expired)).toBeNull();
  await press(en.app.back);
  await reach('Welcome');
});

test('a rooted phone is warned and still allowed, and without a sensor has no toggle', async () => {
  phone.state.rooted = true;
  await signInAndFile();
  expect(screen.getByText(en.app.rooted)).toBeTruthy();
  await press(en.app.close);
  await changeTab('Account');
  expect(screen.queryByText(en.app.rooted)).toBeNull();
  expect(screen.queryByLabelText(en.signIn.biometrics)).toBeNull();
});

test('the toggle locks the next launch, from which Use password leads to Log in', async () => {
  await signInAndFile();
  const { useSession } = require('../../application/session/session');
  phone.state.sensor = 'strong';
  await changeTab('Account');
  await fireEvent(
    await eventually(() => screen.getByLabelText(en.signIn.biometrics)),
    'valueChange',
    true
  );
  await eventually(() => expect(useSession.getState().biometricsOn).toBe(true));

  await app.kill();
  phone.willTouch('cancel');
  await showApp();
  await reach('Unlock');
  await press(en.signIn.usePassword);
  await reach('LogIn');
  expect(screen.getByText(en.notice.usePassword)).toBeTruthy();
});

test('a refused camera explains itself, offers settings and leaves documents working', async () => {
  await signInAndFile();
  await app.type('detainee', {}, 'attachments');
  await push('Filing', { service: 'detainee' });
  phone.state.allows.camera = false;
  expect(phone.state.asked).not.toContain('camera');
  await press(en.files.camera);
  await press(en.files.openSettings);
  expect(phone.state.announced).toContain(en.files.denied);
  expect(phone.state.settingsOpened).toBe(1);

  phone.willPick(await samplePhoto());
  await press(en.files.documents);
  await eventually(() => screen.getByText(en.files.uploaded));
  expect(screen.queryByText(en.files.denied)).toBeNull();
});

test('a box is always given what was typed, so that a phone cannot put older text back', async () => {
  await signInAndFile();
  await app.type('detainee', { fullName: 'Samer' });
  await push('Filing', { service: 'detainee' });
  const box = () => screen.getByLabelText(en.field.detainee.fullName);
  await fireEvent.changeText(box(), 'سامر');
  expect(box().props.value).toBe('سامر');
  expect(app.draftAt('detainee').values.fullName).toBe('سامر');
});

test('a submission that ends behind another screen is confirmed on the way back', async () => {
  const requestId = await signInAndFile();
  await app.type('detainee', filledForm('detainee', 'Taken in June.'), 'review');
  await push('Filing', { service: 'detainee' });
  await push('RequestDetail', { requestId });
  await app.file('detainee');
  await pause(100);
  await reach('RequestDetail');
  await popTo('Confirmation');
});
