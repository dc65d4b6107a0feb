import { fireEvent, render, screen } from '@testing-library/react-native';

import { ar } from '../../i18n/ar';
import { phone, samplePdf, withStandIn } from '../../test-utils';
import { eventually, filledForm, withRunningApp } from '../../test-utils/runningApp';

// Asked outright, the library looks for its native half.
jest.mock('react-native-screens', () => ({
  ...jest.requireActual('react-native-screens'),
  enableScreens: () => {},
}));
jest.mock('expo/src/launch/registerRootComponent', () => () => {});

// An iPhone with a home bar of 34 points, and its keyboard open at 336.
jest.mock('react-native-keyboard-controller', () => ({
  ...require('react-native-keyboard-controller/jest'),
  useReanimatedKeyboardAnimation: () => ({ height: { value: -336 } }),
}));
jest.mock('react-native-safe-area-context', () => ({
  ...require('react-native-safe-area-context/jest/mock').default,
  useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }),
}));

// Each launch also loads every screen.
jest.setTimeout(240_000);

const standIn = withStandIn();
const app = withRunningApp();

const HOUR = 60 * 60;
const DAY = 24 * HOUR;

const bare = (text) => text.replace(/[\u200e\u200f\u2066-\u2069]/g, '').replace(/\s+/g, ' ');

const sees = (text) => eventually(() => screen.getAllByText(text, { normalizer: bare }));

const press = async (name) =>
  fireEvent.press(await eventually(() => screen.getByRole('button', { name })));

async function openApp() {
  await app.kill();
  Object.assign(phone.state, { appState: 'active', screenLocked: false });
  app.load();
  require('../../../index');
  const { App } = require('../../../App');
  // The server's replies arrive when they will, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await render(<App />);
}

/** The system wakes the closed app on a locked phone. Gives what is then in the tray. */
async function wakeApp() {
  await app.kill();
  Object.assign(phone.state, { appState: 'background', screenLocked: true });
  require('../../../index');
  await require('expo-background-task').runScheduledTasks();
  await app.kill();
  return phone.state.tray.map(({ content }) => content.title);
}

/** Ends on the confirmation, with notifications allowed. */
async function askAboutHerSon() {
  const mother = await standIn.registerCitizen({ locale: 'ar' });
  phone.state.locale = { languageCode: 'ar', regionCode: 'SY' };
  phone.state.asyncStorage.set('preferences', '{"language":"ar","tutorialSeen":true}');
  await openApp();
  await sees(ar.signIn.register);
  await app.signIn(mother);
  await app.type('detainee', filledForm('detainee', 'أُوقف عند الحاجز.'), 'review');
  await press(new RegExp(ar.service.detainee.name));
  await press(ar.filing.submit);
  await sees(ar.offers.notifyReason);
  expect(phone.state.asked).toEqual([]);
  await press(ar.offers.allow);
  await eventually(() => expect(phone.state.scheduledTasks.size).toBe(1));
  return { mother, ...app.requests()[0] };
}

test("a mother's 95 days: she hears of the answer both ways, and opens its letter offline", async () => {
  const { mother, id, refNo } = await askAboutHerSon();
  const neutralWords = `تحديث على الطلب ${refNo}`;
  const texts = async () => (await standIn.texts()).filter(({ text }) => text.includes(refNo));
  await sees(neutralWords);
  await press(ar.offers.yes);
  await sees(ar.offers.textsOn);
  expect(await wakeApp()).toEqual([]);

  // Day 60. Her session ended a month ago.
  await standIn.advanceClock(60 * DAY);
  const [answer, letter] = ['يؤسفنا إبلاغكم بوفاته.', samplePdf({ name: 'الرد.pdf' })];
  await standIn.reviewer.assign(id, 'prisons');
  await standIn.reviewer.setStatus(id, 'resolved', answer, [
    await standIn.reviewer.upload(id, letter),
  ]);
  expect(await wakeApp()).toEqual([neutralWords]);
  await standIn.advanceClock(HOUR + 60);
  expect(await texts()).toMatchObject([{ to: mother.phone, text: neutralWords }]);

  // Day 95. She has had one reminder, and the request has closed unread.
  await standIn.advanceClock(8 * DAY);
  await standIn.advanceClock(27 * DAY);
  expect(await texts()).toHaveLength(2);
  expect(await wakeApp()).toEqual([neutralWords]);
  phone.tapNotification();
  await openApp();
  await sees(ar.notice.expired);
  await app.signIn(mother);
  await sees(answer);
  await eventually(async () => {
    expect((await standIn.reviewer.read(id)).unreadCount).toBe(0);
    const [file] = app.request(id).events.flatMap(({ attachments }) => attachments);
    expect(app.openAccount().storage.files.has(file.id)).toBe(true);
  });
  await press(ar.tracking.saveCopy);
  await press(ar.tracking.save);
  await eventually(() => expect(phone.state.shared.pop().uri).toContain(`${refNo}.pdf`));

  phone.goOffline();
  await openApp();
  await press(/يوسف الحداد/);
  await sees(answer);
  await sees(ar.letter.next);
  await press(`${ar.files.open}: ${letter.name}`);
  await press(ar.files.open);
  await eventually(() => {
    const [opened] = [...phone.state.viewed, ...phone.state.shared];
    expect(Buffer.from(opened.bytes)).toEqual(Buffer.from(letter.bytes));
  });
});

test('a tap while signed out leads to Log in, and then to the message', async () => {
  const { mother, id } = await askAboutHerSon();
  await app.kill();
  await standIn.reviewer.assign(id, 'prisons');
  await wakeApp();
  await standIn.advanceClock(31 * DAY);
  await openApp();
  await eventually(() => expect(phone.state.keychain.has('app/session')).toBe(false));

  await standIn.reviewer.sendMessage(id, 'راجعينا يوم الأحد.');
  await wakeApp();
  phone.tapNotification();
  await openApp();
  await sees(ar.signIn.password);
  await app.signIn(mother);
  await sees('راجعينا يوم الأحد.');
});

test('a tap shows nothing to another account that logs in', async () => {
  const { id, refNo } = await askAboutHerSon();
  await app.kill();
  await standIn.advanceClock(31 * DAY);
  await standIn.reviewer.assign(id, 'prisons');
  await wakeApp();
  phone.tapNotification();
  await openApp();
  await sees(ar.notice.expired);

  await app.signIn(await standIn.registerCitizen({ locale: 'ar' }));
  await sees(ar.tracking.empty);
  expect(screen.queryByText(new RegExp(refNo), { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('button', { name: ar.app.back })).toBeNull();
});

test("the chat's box stays above the keyboard, and one tap opens the file sources", async () => {
  const { id } = await askAboutHerSon();
  await press(ar.filing.track);
  await standIn.reviewer.assign(id, 'prisons');
  await sees(ar.meaning.underReview);
  await press(ar.tracking.openChat);

  const chat = await eventually(() => screen.getByTestId('chat'));
  expect(chat).toHaveStyle({ paddingBottom: 336 - 34 });
  expect(chat.parent).toHaveStyle({ paddingBottom: 34 });
  // A scroll view spends the first tap on closing the keyboard, unless it is told not to.
  const scrollers = chat.queryAll(({ type }) => type === 'RCTScrollView');
  expect(scrollers.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ]);

  phone.willPick(samplePdf({ name: 'order.pdf' }));
  await press(ar.chat.attach);
  await press(ar.files.documents);
  await sees(ar.files.uploaded);
});
