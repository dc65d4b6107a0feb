import { Type } from '@sinclair/typebox';

const TEN_YEARS_IN_SECONDS = 10 * 366 * 24 * 60 * 60;

export const ClockBody = Type.Object({
  advanceSeconds: Type.Number({ minimum: 0, maximum: TEN_YEARS_IN_SECONDS }),
});
