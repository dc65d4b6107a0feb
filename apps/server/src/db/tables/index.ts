import type { AccountTables } from './accounts';
import type { RequestTables } from './requests';

// Portable column types only: 0 or 1 for booleans, ISO text for instants, text for JSON.
// A column named `sealed…` is encrypted; one named `…Hash` cannot be reversed.

export type Tables = AccountTables & RequestTables & { metadata: { name: string; value: string } };
