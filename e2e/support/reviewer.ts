import { expect, type APIRequestContext } from '@playwright/test';

import type { Status } from '../../data/contracts/src';
import { ADMIN_TOKEN } from './standIn';

type Filed = {
  id: string;
  refNo: string;
  status: Status;
  fields: Record<string, string | null>;
  attachments: { id: string; fileName: string }[];
  messages: { body: string }[];
};

/** The department's side, through the routes that a staff console would call. */
export class Reviewer {
  constructor(private readonly api: APIRequestContext) {}

  async read(reference: string): Promise<Filed> {
    return (await this.call(await this.pathOf(reference))).json();
  }

  async download(attachmentId: string): Promise<Buffer> {
    return (await this.call(`/admin/attachments/${attachmentId}`)).body();
  }

  async assign(reference: string, departmentId: string) {
    await this.call(`${await this.pathOf(reference)}/assign`, { departmentId });
  }

  async move(reference: string, status: Status, note?: string) {
    await this.call(`${await this.pathOf(reference)}/status`, { status, note });
  }

  async write(reference: string, body: string) {
    await this.call(`${await this.pathOf(reference)}/messages`, { body });
  }

  async wait(advanceSeconds: number) {
    await this.call('/admin/clock', { advanceSeconds });
  }

  private async pathOf(reference: string) {
    const { items }: { items: Filed[] } = await (await this.call('/admin/requests')).json();
    return `/admin/requests/${items.find(({ refNo }) => refNo === reference)?.id}`;
  }

  private async call(path: string, data?: object) {
    const answer = await this.api.fetch(path, {
      method: data ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${ADMIN_TOKEN}` },
      data,
    });
    await expect(answer).toBeOK();
    return answer;
  }
}
