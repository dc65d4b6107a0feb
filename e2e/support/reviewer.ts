import { randomUUID } from 'node:crypto';

import { expect, type APIRequestContext } from '@playwright/test';

import type { Status } from '../../data/contracts/src';
import type { Upload } from './files';
import { ADMIN_TOKEN } from './standIn';

const headers = { authorization: `Bearer ${ADMIN_TOKEN}` };

type Filed = {
  id: string;
  refNo: string;
  status: Status;
  updatedAt: string;
  unreadCount: number;
  fields: Record<string, string | null>;
  attachments: { id: string; fileName: string }[];
  messages: { body: string; attachmentIds: string[] }[];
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

  async move(reference: string, status: Status, note?: string, files: Upload[] = []) {
    const path = await this.pathOf(reference);
    await this.call(`${path}/status`, { status, note, ...(await this.attach(path, files)) });
  }

  async write(reference: string, body: string, files: Upload[] = []) {
    const path = await this.pathOf(reference);
    await this.call(`${path}/messages`, { body, ...(await this.attach(path, files)) });
  }

  /** "Note 1", "Note 2" and so on. */
  async writeNotes(reference: string, first: number, last: number) {
    const path = await this.pathOf(reference);
    for (let next = first; next <= last; next++) {
      await this.call(`${path}/messages`, { body: `Note ${next}` });
    }
  }

  async wait(advanceSeconds: number) {
    await this.call('/admin/clock', { advanceSeconds });
  }

  private async pathOf(reference: string) {
    const { items } = await (await this.call(`/admin/requests?refNo=${reference}`)).json();
    return `/admin/requests/${items[0].id}`;
  }

  private async attach(path: string, files: Upload[]) {
    const attachmentIds = files.map(() => randomUUID());
    for (const [index, file] of files.entries()) {
      const multipart = { id: attachmentIds[index]!, fileName: file.name, file };
      await expect(await this.api.post(`${path}/attachments`, { headers, multipart })).toBeOK();
    }
    return files.length > 0 && { attachmentIds };
  }

  private async call(path: string, data?: object) {
    const answer = await this.api.fetch(path, {
      method: data ? 'POST' : 'GET',
      headers,
      data,
    });
    await expect(answer).toBeOK();
    return answer;
  }
}
