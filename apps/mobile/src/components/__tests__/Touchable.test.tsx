import { fireEvent, render, screen } from '@testing-library/react-native';

import { ActionButton } from '../ActionButton';

let pressed;
let start = 0;

beforeEach(async () => {
  jest.useFakeTimers();
  pressed = [];
  start += 60_000;
  await render(
    <>
      {['Back', 'Submit', 'Next'].map((label) => (
        <ActionButton
          key={label}
          label={label}
          repeatable={label === 'Next'}
          onPress={() => pressed.push(label)}
        />
      ))}
    </>
  );
});

afterEach(() => jest.useRealTimers());

const press = (name, nativeEvent) =>
  fireEvent(screen.getByRole('button', { name }), 'press', { nativeEvent });
const touch = (name, at, pageY = 600) => press(name, { pageX: 180, pageY, timestamp: start + at });

async function tap(...where) {
  await touch(...where);
  jest.runOnlyPendingTimers();
}

test('a burst of taps on one spot does one thing, and the next aimed tap counts', async () => {
  await tap('Back', 0);
  await tap('Submit', 200, 610);
  await tap('Submit', 400);
  expect(pressed).toEqual(['Back']);
  await tap('Submit', 800);
  expect(pressed).toEqual(['Back', 'Submit']);
});

test('a slower second tap is dropped too, if the phone had not yet drawn its answer', async () => {
  await touch('Back', 0);
  await touch('Submit', 600);
  expect(pressed).toEqual(['Back']);
});

test('a second tap is dropped however long its finger rests', async () => {
  await tap('Back', 0);
  const nativeEvent = { timestamp: start + 200 };
  await fireEvent(screen.getByRole('button', { name: 'Submit' }), 'pressIn', { nativeEvent });
  await tap('Submit', 450);
  expect(pressed).toEqual(['Back']);
});

test('a tap elsewhere, and a screen reader’s press, count at once', async () => {
  await tap('Back', 0);
  await tap('Submit', 100, 540);
  await press('Submit', {});
  expect(pressed).toEqual(['Back', 'Submit', 'Submit']);
});

test('Next repeats, unless another button has just put it under the finger', async () => {
  for (const [name, at] of [
    ['Back', 0],
    ['Next', 150],
    ['Next', 1000],
    ['Next', 1150],
  ])
    await tap(name, at);
  expect(pressed).toEqual(['Back', 'Next', 'Next']);
});
