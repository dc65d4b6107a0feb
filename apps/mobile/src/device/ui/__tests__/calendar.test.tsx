import { fireEvent, render, screen } from '@testing-library/react-native';

import { CalendarPicker } from '../calendar';

const calendar = (props) => (
  <CalendarPicker value={null} language="ar" onPick={() => {}} onDismiss={() => {}} {...props} />
);
const shown = () => screen.getByTestId('calendar');

test('it opens on the typed day, and offers 1900 to today', async () => {
  await render(calendar({ value: '1990-05-01' }));
  expect(shown().props.value.toDateString()).toBe('Tue May 01 1990');
  expect(shown().props.minimumDate).toEqual(new Date(1900, 0, 1));
  expect(shown().props.maximumDate.toDateString()).toBe(new Date().toDateString());
});

test.each([null, '1899-12-31', '2999-01-01'])('for %s it opens on today', async (value) => {
  await render(calendar({ value }));
  expect(shown().props.value).toEqual(shown().props.maximumDate);
});

test('a new render does not reopen it, and the newest handlers hear the local day', async () => {
  await render(calendar());
  const { onValueChange } = shown().props;
  const [onPick, onDismiss] = [jest.fn(), jest.fn()];
  await screen.rerender(calendar({ onPick, onDismiss }));
  expect(shown().props.onValueChange).toBe(onValueChange);

  await fireEvent(shown(), 'valueChange', {}, new Date(2007, 2, 27, 0, 30));
  await fireEvent(shown(), 'dismiss');
  expect(onPick).toHaveBeenCalledWith('2007-03-27');
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
