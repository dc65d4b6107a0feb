import { setImmediate as settled } from 'node:timers/promises';

import { phone } from '../../../test-utils';
import { keepAwake } from '../keepAwake';

test('the screen stays on until the last hold ends', async () => {
  const [first, second] = [keepAwake(), keepAwake()];
  first();
  first();
  await settled();
  expect(phone.state.awakeTags.size).toBe(1);

  second();
  await settled();
  expect(phone.state.awakeTags.size).toBe(0);
});

test('a refusal spoils no later hold', async () => {
  phone.state.failing.wakeLocks = 1;
  keepAwake()();
  keepAwake();
  await settled();
  expect(phone.state.awakeTags.size).toBe(1);
});
