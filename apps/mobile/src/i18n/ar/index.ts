import type { Strings } from '../en';
import { account } from './account';
import { app } from './app';
import { files } from './files';
import { forms } from './forms';
import { help } from './help';
import { outbox } from './outbox';
import { tracking } from './tracking';

export const ar: Strings = {
  ...account,
  ...app,
  ...files,
  ...forms,
  ...help,
  ...outbox,
  ...tracking,
};
