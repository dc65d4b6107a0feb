import type { TSchema } from '@sinclair/typebox';
import Ajv, { type ValidateFunction } from 'ajv';

export const ajvOptions = { strict: false, meta: false, validateSchema: false };

const ajv = new Ajv(ajvOptions);

/** Ajv keeps what it has compiled. A release of the app has it all compiled at build time. */
export function validatorFor(field: TSchema): ValidateFunction {
  return ajv.compile(field);
}
