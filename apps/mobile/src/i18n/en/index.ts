import { account } from './account';
import { app } from './app';
import { files } from './files';
import { forms } from './forms';
import { help } from './help';
import { outbox } from './outbox';
import { tracking } from './tracking';

export const en = { ...account, ...app, ...files, ...forms, ...help, ...outbox, ...tracking };

/** Every language has exactly these keys, so a missing translation fails the type check. */
export type Strings = typeof en;
