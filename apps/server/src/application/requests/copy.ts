import { findRequestDetail } from '../../db/repositories/requestDetails';
import { readAccount } from '../../db/repositories/users';
import { renderRequestCopy } from '../../pdf/requestCopy';
import type { Context } from '../context';
import { owned } from '../refusal';

export async function copyRequest(context: Context, userId: string, id: string) {
  const { store, content, policy } = context;
  const request = owned(userId, await findRequestDetail(store.db, id));
  const bytes = await renderRequestCopy({
    request,
    applicant: (await readAccount(store.db, userId)).user,
    authority: content.authority,
    departments: content.departments,
    timeZone: policy.timeZone,
    now: context.now(),
  });
  return { fileName: `${request.refNo}.pdf`, bytes };
}
