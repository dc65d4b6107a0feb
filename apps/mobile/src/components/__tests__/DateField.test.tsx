import { fireEvent, render, screen } from '@testing-library/react-native';
import { lightFormat } from 'date-fns/lightFormat';
import { useForm } from 'react-hook-form';
import { Platform } from 'react-native';

import { toDateParts } from '../../domain/formValues';
import { en } from '../../i18n/en';
import { PaletteContext, palettes } from '../../theme/palette';
import { DateField } from '../form/DateField';

function Form({ date }) {
  const form = useForm({ defaultValues: { when: toDateParts(date) } });
  return (
    <PaletteContext value={palettes.dark}>
      <DateField form={form} name="when" label="When" calendar />
    </PaletteContext>
  );
}

const calendar = () => screen.queryByTestId('calendar');
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const typed = () =>
  ['Year', 'Month', 'Day']
    .map((part) => screen.getByLabelText(`When: ${part}`).props.value)
    .join('-');

async function openOn(date) {
  await render(<Form date={date} />);
  await press(en.form.calendar);
}

test('the calendar opens on the typed day, from 1900 to today, in the app’s theme', async () => {
  await openOn('1990-05-01');
  const { value, minimumDate, maximumDate, themeVariant } = calendar().props;
  expect(value.toDateString()).toBe('Tue May 01 1990');
  expect(minimumDate).toEqual(new Date(1900, 0, 1));
  expect(maximumDate.toDateString()).toBe(new Date().toDateString());
  expect(themeVariant).toBe('dark');
});

test.each(['', '1899-12-31', '2999-01-01'])(
  'for %j it opens on today, ready to use',
  async (date) => {
    await openOn(date);
    expect(calendar().props.value).toEqual(calendar().props.maximumDate);
    await press(en.form.useDate);
    expect(typed()).toBe(lightFormat(new Date(), 'yyyy-MM-dd'));
    expect(calendar()).toBeNull();
  }
);

test('a pick fills the boxes; it ends Android’s dialog, but not a turn of iOS’s wheel', async () => {
  await openOn('');
  await fireEvent(calendar(), 'valueChange', {}, new Date(2007, 2, 27, 0, 30));
  expect(typed()).toBe('2007-03-27');
  expect(calendar() !== null).toBe(Platform.OS === 'ios');
});

test('a new render keeps the handlers, whose change would reopen Android’s dialog', async () => {
  await openOn('');
  const { onValueChange, onDismiss } = calendar().props;
  await screen.rerender(<Form date="" />);
  expect(calendar().props).toMatchObject({ onValueChange, onDismiss });
  await fireEvent(calendar(), 'dismiss');
  expect(typed()).toBe('--');
  expect(calendar() !== null).toBe(Platform.OS === 'ios');
});
