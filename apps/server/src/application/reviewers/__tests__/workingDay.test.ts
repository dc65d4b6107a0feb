import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { caller, ok } from '../../../test-utils/client';
import { pdf } from '../../../test-utils/samples';
import { ADMIN_TOKEN, realServer } from '../../../test-utils/servers';

// Staff make only the calls that docs/reviewer-api.md describes, spelled out as it gives them.
test('an intake clerk and two departments work a case, and the trail tells the story', async () => {
  const { url, signUp } = await realServer();
  const admin = caller(url, ADMIN_TOKEN);
  async function hire(name, departmentId?) {
    return caller(url, (await ok(admin.post('/admin/reviewers', { name, departmentId }))).token);
  }
  const clerk = await hire('Intake');
  const borders = await hire('Borders', 'borderCrossings');
  const legal = await hire('Legal', 'legalAffairs');
  const idsIn = async (who, query = '') =>
    (await ok(who.get(`/admin/requests?${query}`))).items.map((row) => row.id);

  const man = await signUp();
  await ok((await signUp()).submit());
  const { refNo } = await ok(man.submit({ type: 'travelBan' }));

  const [id, ...others] = await idsIn(clerk, `refNo=${refNo}`);
  expect(others).toEqual([]);
  const act = (who, action, body) => ok(who.post(`/admin/requests/${id}/${action}`, body));
  await ok(clerk.get(`/admin/requests/${id}`));
  await act(clerk, 'assign', { id: randomUUID(), departmentId: 'borderCrossings' });

  expect([await idsIn(borders), await idsIn(legal)]).toEqual([[id], []]);
  await act(borders, 'status', { status: 'needsInfo', note: 'Please send your passport.' });
  expect(await idsIn(borders, 'citizenWroteLast=true')).toEqual([]);
  const passport = pdf();
  const sent = await ok(man.upload(id, { bytes: passport }));
  await (await man.connect()).say(id, 'Here it is.', { attachmentIds: [sent.id] });

  expect(await idsIn(borders, 'citizenWroteLast=true')).toEqual([id]);
  const { messages } = await ok(borders.get(`/admin/requests/${id}`));
  const [file] = messages[0].attachments;
  expect(await ok(borders.get(`/admin/attachments/${file.id}`))).toEqual(passport);
  await act(borders, 'assign', { departmentId: 'legalAffairs' });

  expect([await idsIn(borders), await idsIn(legal, 'citizenWroteLast=true')]).toEqual([[], [id]]);
  const [letterId, letter, form] = [randomUUID(), pdf(), new FormData()];
  form.set('id', letterId);
  form.set('fileName', 'decision.pdf');
  form.set('file', new Blob([letter]));
  await ok(legal.send('POST', `/admin/requests/${id}/attachments`, form));
  const answer = { status: 'resolved', note: 'The ban is lifted.', attachmentIds: [letterId] };
  await act(legal, 'status', answer);
  await act(legal, 'hold', { held: true });
  expect(await idsIn(clerk, 'held=true&citizenWroteLast=false')).toEqual([id]);

  const { events } = await ok(man.get(`/requests/${id}`));
  expect(await ok(man.get(`/attachments/${events.at(-1).attachments[0].id}`))).toEqual(letter);
  const { items: reviewers } = await ok(admin.get('/admin/reviewers'));
  const { items: trail } = await ok(admin.get(`/admin/audit?requestId=${id}`));
  const nameOf = (entry) => reviewers.find((reviewer) => reviewer.id === entry.reviewerId).name;
  expect(trail.reverse().map((entry) => [nameOf(entry), entry.action, entry.detail])).toEqual([
    ['Intake', 'openCase', null],
    ['Intake', 'assign', 'borderCrossings'],
    ['Borders', 'changeStatus', 'needsInfo'],
    ['Borders', 'openCase', null],
    ['Borders', 'downloadFile', file.id],
    ['Borders', 'assign', 'legalAffairs'],
    ['Legal', 'uploadFile', letterId],
    ['Legal', 'changeStatus', 'resolved'],
    ['Legal', 'hold', null],
  ]);
});
