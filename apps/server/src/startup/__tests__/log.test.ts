import { expect, test } from 'vitest';

import { describeFault } from '../log';

test("a fault is logged by kind and place, without its message's words", () => {
  const cause = { code: 'ECONNREFUSED' };
  const described = describeFault(new TypeError('Layla\n    at her home address', { cause }));

  expect(described).toMatchObject({ fault: 'TypeError', code: 'ECONNREFUSED' });
  expect(described.frames[0]).toContain('log.test.ts');
  expect(JSON.stringify([described, describeFault('Layla')])).not.toMatch(/Layla|her home/);
});
