import { randomUUID } from 'node:crypto';

import type { Citizen } from './citizen';
import { ADMIN_TOKEN } from './standIn';

export const INQUIRY = {
  fullName: 'Samer Haddad',
  motherName: 'Layla',
  dateOfBirth: '1992',
  relationship: 'child',
  detentionDate: '2013',
  description: 'Taken at a checkpoint.',
};

/** Registers through the app, and gives the session's token. */
export async function registered(citizen: Citizen): Promise<string> {
  const verified = citizen.page.waitForResponse('**/auth/otp/verify');
  await citizen.register();
  return (await (await verified).json()).token;
}

/** The newest request stays under review and holds the messages; the others are answered. */
export async function seed(url: string, token: string, requests: number, messages: number) {
  async function post(path: string, body: object) {
    const bearer = path.startsWith('/admin') ? ADMIN_TOKEN : token;
    const headers = { authorization: `Bearer ${bearer}`, 'content-type': 'application/json' };
    const answer = await fetch(url + path, { method: 'POST', headers, body: JSON.stringify(body) });
    if (!answer.ok) throw new Error(`${path}: ${await answer.text()}`);
    return answer.json();
  }
  let newest = { id: '', refNo: '' };
  for (let left = requests; left > 0; left--) {
    newest = await post('/requests', { id: randomUUID(), type: 'detainee', fields: INQUIRY });
    const path = `/admin/requests/${newest.id}`;
    await post(`${path}/assign`, { departmentId: 'prisons' });
    if (left > 1) await post(`${path}/status`, { status: 'resolved', note: 'Answered.' });
  }
  for (let left = messages; left > 0; left--) {
    await post(`/admin/requests/${newest.id}/messages`, {
      body: `Note ${left}`,
    });
  }
  return newest.refNo;
}
