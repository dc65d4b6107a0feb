import { phone } from '../../../test-utils';

const direction = () => require('../direction');
const isRTL = () => require('react-native').I18nManager.isRTL;

beforeEach(phone.killApp);
afterEach(() => {
  globalThis.__DEV__ = true;
});

test('each change of direction reloads once', async () => {
  for (const [earlier, language] of ['ar', 'en', 'ar'].entries()) {
    await direction().applyDirection(language);
    await phone.killApp();
    await direction().applyDirection(language);

    expect(isRTL()).toBe(language === 'ar');
    expect(phone.state.reloads).toHaveLength(earlier + 1);
  }
});

test('English on an Arabic phone is left-to-right', async () => {
  phone.state.locale = { languageCode: 'ar', regionCode: 'SY' };
  expect([direction().phoneLanguage(), direction().phoneCountry()]).toEqual(['ar', 'SY']);

  await direction().applyDirection('en');
  await phone.killApp();
  expect(isRTL()).toBe(false);
});

test('any other language of the phone suggests English', () => {
  phone.state.locale = { languageCode: 'fa', regionCode: null };
  expect([direction().phoneLanguage(), direction().phoneCountry()]).toEqual(['en', null]);
});

test('a reload that changes nothing is not repeated', async () => {
  await direction().applyDirection('ar');
  phone.state.direction.forced = false;
  await phone.killApp();
  await direction().applyDirection('ar');
  expect(phone.state.reloads).toEqual(['development']);
});

test('a release reloads through expo-updates', async () => {
  const { applyDirection } = direction();
  globalThis.__DEV__ = false;
  await applyDirection('ar');
  expect(phone.state.reloads).toEqual(['release']);
});

test('the root view needs no direction of its own', () => {
  expect(direction().directionProps(true)).toEqual({});
});
