import { expect } from '@playwright/test';

import type { Service } from '../../data/contracts/src';
import type { Citizen } from './citizen';
import type { Upload } from './files';

export const story = (citizen: Citizen) =>
  citizen.either(
    'راجعت الدائرة ثلاث مرات ولم أحصل على أي جواب.',
    'I went to the office three times and was given no answer.'
  );

export async function startForm(citizen: Citizen, service: Service) {
  await citizen.openTab('New');
  await citizen.press(`${citizen.words.filing.start}: ${citizen.words.service[service].name}`);
}

export const fillForm: Record<Service, (citizen: Citizen) => Promise<void>> = {
  async complaint(citizen) {
    const labels = citizen.words.field.complaint;
    await citizen.choose(citizen.words.choice.complaint.subject.employee);
    await citizen.pick(labels.departmentId, citizen.either('إدارة المرور', 'Traffic'));
    await citizen.type(citizen.optional(labels.employee), '4471');
    await citizen.typeDate(labels.incidentDate, { day: '٢٧', month: '3', year: '2024' });
    await citizen.type(labels.incidentPlace, citizen.either('المكتب الرئيسي', 'The main office'));
    await citizen.type(labels.description, story(citizen));
  },
  async travelBan(citizen) {
    const labels = citizen.words.field.travelBan;
    await citizen.type(labels.motherName, citizen.either('مريم', 'Maryam'));
    await citizen.typeDate(labels.dateOfBirth, { day: '1', month: '1', year: '1990' });
    await citizen.type(labels.nationalId, '01020304050');
    await citizen.type(labels.passportNumber, 'N1234567');
    await citizen.pick(labels.countryOfResidence, citizen.either('ألمانيا', 'Germany'));
    await citizen.type(labels.reason, story(citizen));
  },
  async detainee(citizen) {
    const labels = citizen.words.field.detainee;
    await citizen.type(labels.fullName, citizen.either('سامر حداد', 'Samer Haddad'));
    await citizen.type(labels.motherName, citizen.either('ليلى', 'Layla'));
    await citizen.typeDate(labels.dateOfBirth, { year: '1992' });
    await citizen.choose(citizen.words.choice.detainee.relationship.child);
    await citizen.typeDate(labels.detentionDate, { month: '6', year: '2013' });
    await citizen.type(labels.description, story(citizen));
  },
};

export async function continueTo(citizen: Citizen, step: 'attachments' | 'review') {
  await citizen.press(citizen.words.app.continue);
  const { files, filing } = citizen.words;
  await citizen.sees(step === 'review' ? filing.whoSees : files.rules);
}

/** Submits from the review, goes on to Request detail, and gives the reference number. */
export async function submit(citizen: Citizen): Promise<string> {
  const { filing, tracking } = citizen.words;
  await citizen.press(filing.submit);
  await citizen.sees(filing.received);
  const shown = await citizen
    .text(/R-\d{4}-\d{6}/)
    .first()
    .innerText();
  await citizen.check('confirmation');
  await citizen.press(filing.track);
  await citizen.sees(tracking.timeline);
  return shown.replace(/[^\w-]/g, '');
}

export async function fileRequest(citizen: Citizen, service: Service, files: Upload[] = []) {
  await startForm(citizen, service);
  await fillForm[service](citizen);
  await citizen.check(`${service}-form`);
  await continueTo(citizen, 'attachments');
  if (files.length > 0) {
    const allImages = files.every(({ mimeType }) => mimeType.startsWith('image/'));
    await citizen.attach(allImages ? 'gallery' : 'documents', files);
    await expect(citizen.text(citizen.words.files.uploaded)).toHaveCount(files.length);
  }
  await citizen.check('attachments');
  await continueTo(citizen, 'review');
  await citizen.check('review');
  return submit(citizen);
}
