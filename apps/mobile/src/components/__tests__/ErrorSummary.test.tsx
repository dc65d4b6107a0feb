import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, View } from 'react-native';

import { ChipsField, PickerField } from '../form/choiceFields';
import { ErrorSummary } from '../form/ErrorSummary';
import { Page } from '../Page';

const labels = { who: 'Who', where: 'Where' };

function RefusedForm() {
  const form = useForm();
  useEffect(() => {
    for (const name of Object.keys(labels)) form.setError(name, { message: 'Choose one.' });
  }, [form]);
  return (
    <Page title="Form">
      <ErrorSummary form={form} labels={labels} attempt={1} />
      <ChipsField form={form} name="who" label={labels.who} choices={{ me: 'Me' }} />
      <PickerField form={form} name="where" label={labels.where} options={[]} />
    </Page>
  );
}

const nextViewIsAt = (top) =>
  View.prototype.measureLayout.mockImplementationOnce((_page, report) => report(0, top));
const scrolledTo = (y) =>
  waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y, animated: false })
  );

test('a phone scrolls to the summary, and from it to chips and pickers', async () => {
  nextViewIsAt(216);
  await render(<RefusedForm />);
  await scrolledTo(200);
  for (const [label, top] of [
    [labels.who, 916],
    [labels.where, 1216],
  ]) {
    nextViewIsAt(top);
    await fireEvent.press(screen.getByRole('button', { name: `${label}: Choose one.` }));
    await scrolledTo(top - 16);
  }
});
