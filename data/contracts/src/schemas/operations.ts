import { Type, type Static } from '@sinclair/typebox';

const TEN_YEARS_IN_SECONDS = 10 * 366 * 24 * 60 * 60;

export const ClockBody = Type.Object({
  advanceSeconds: Type.Number({ minimum: 0, maximum: TEN_YEARS_IN_SECONDS }),
});

export const HealthCheck = Type.Object({ ok: Type.Boolean(), detail: Type.String() });
export type HealthCheck = Static<typeof HealthCheck>;

export const Health = Type.Object({
  version: Type.String(),
  checks: Type.Object({
    database: HealthCheck,
    disk: HealthCheck,
    sms: HealthCheck,
    jobs: HealthCheck,
  }),
});
export type Health = Static<typeof Health>;
