import { setImmediate as nextTurn } from 'node:timers/promises';

import {
  answersOf,
  decidedStatuses,
  formatCalendarDate,
  hasNeutralAnswer,
  serviceName,
  statusName,
  subjectOf,
  type Attachment,
  type Authority,
  type Department,
  type RequestDetail,
  type StatusEvent,
  type User,
} from '@complaints/contracts';

import { createSheet, styles, type Sheet } from './sheet';
import { copyStrings } from './strings';

export type CopySource = {
  request: RequestDetail;
  applicant: User;
  authority: Authority;
  departments: Department[];
  timeZone: string;
  now: string;
};

const LABEL_SHARE = 0.36;

function describe(source: CopySource) {
  const { request, applicant, departments, timeZone } = source;
  const { locale } = applicant;
  const strings = copyStrings[locale];
  // Swedish writes dates as YYYY-MM-DD.
  const days = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short' });
  const namesOf = ({ nameAr, nameEn }: Department | Authority) =>
    locale === 'ar' ? { own: nameAr, other: nameEn } : { own: nameEn, other: nameAr };

  return {
    ...source,
    locale,
    strings,
    authorityName: namesOf(source.authority),
    answer: request.events.findLast(({ toStatus }) => decidedStatuses.includes(toStatus)),
    dayOf: (instant: string) => formatCalendarDate(days.format(Date.parse(instant)), locale),
    departmentName(id: string | null) {
      const department = departments.find((each) => each.id === id);
      return department ? namesOf(department).own : (id ?? strings.unassigned);
    },
  };
}

type Described = ReturnType<typeof describe>;

const fileNames = (files: Attachment[]) => files.map(({ fileName }) => fileName);

function labelled(sheet: Sheet, label: string, text: string | null, style = styles.body) {
  if (!text) return;
  sheet.row(
    { text: label, style: styles.label, share: LABEL_SHARE },
    { text, style, share: 1 - LABEL_SHARE }
  );
  sheet.space(2);
}

function heading(sheet: Sheet, text: string) {
  sheet.space(14);
  sheet.makeRoom(90);
  sheet.row({ text, style: styles.heading });
  sheet.rule();
}

/** In both languages, since whoever is shown the copy may read only the other. */
function letterhead(sheet: Sheet, { authority, authorityName }: Described) {
  sheet.row(
    { text: authorityName.own, style: styles.heading, share: 0.5 },
    { text: authorityName.other, style: styles.heading, share: 0.5, atEnd: true }
  );
  const contacts = [authority.phone, authority.email, authority.website].filter(Boolean);
  if (contacts.length > 0) sheet.row({ text: contacts.join('  ·  '), style: styles.small });
  sheet.rule(1.5);
}

function summary(sheet: Sheet, copy: Described) {
  const { request, locale, strings } = copy;
  sheet.space(10);
  sheet.row({ text: serviceName(request.type, locale), style: styles.title });
  sheet.row({ text: copy.answer ? strings.copyWithAnswer : strings.copy, style: styles.label });
  sheet.space(12);
  labelled(sheet, strings.reference, request.refNo, styles.strong);
  labelled(sheet, strings.about, subjectOf(request, locale, copy.departments), styles.strong);
  labelled(sheet, strings.filedOn, copy.dayOf(request.createdAt));
  labelled(sheet, strings.status, statusName(request, locale));
  labelled(sheet, strings.department, copy.departmentName(request.departmentId));
}

function officialAnswer(sheet: Sheet, copy: Described) {
  const {
    answer,
    strings,
    departmentName,
    dayOf,
    request: { type },
  } = copy;
  if (!answer) return;
  // Once the request is closed, its status no longer says which way it went.
  const decision = hasNeutralAnswer(type)
    ? ''
    : `: ${statusName({ type, status: answer.toStatus }, copy.locale)}`;
  sheet.space(14);
  sheet.panel(() => {
    const issued = strings.issued(departmentName(answer.departmentId), dayOf(answer.at));
    sheet.row({ text: strings.answer + decision, style: styles.heading });
    sheet.row({ text: issued, style: styles.label });
    sheet.space(8);
    sheet.row({ text: answer.note ?? '', style: styles.lead });
    if (answer.attachments.length === 0) return;
    sheet.space(8);
    sheet.row({ text: strings.files, style: styles.label });
    for (const text of fileNames(answer.attachments)) sheet.row({ text, style: styles.body });
  });
}

function applicantDetails(sheet: Sheet, { applicant, strings }: Described) {
  heading(sheet, strings.applicant);
  for (const name of ['fullName', 'nationalId', 'phone'] as const) {
    labelled(sheet, strings[name], applicant[name]);
  }
}

function submission(sheet: Sheet, { request, locale, departments, strings }: Described) {
  heading(sheet, strings.submitted);
  for (const { label, value } of answersOf(request, locale, departments)) {
    labelled(sheet, label, value);
  }
  const [first = strings.noFiles, ...others] = fileNames(request.attachments);
  labelled(sheet, strings.files, first);
  for (const name of others) labelled(sheet, '', name);
}

function step(sheet: Sheet, copy: Described, event: StatusEvent, before?: StatusEvent) {
  const status = statusName({ type: copy.request.type, status: event.toStatus }, copy.locale);
  const wasAssigned = before && event.departmentId !== before.departmentId;
  const title = wasAssigned ? `${status}: ${copy.departmentName(event.departmentId)}` : status;
  labelled(sheet, copy.dayOf(event.at), title, styles.strong);
  if (event === copy.answer) return;
  for (const text of [event.note, ...fileNames(event.attachments)]) labelled(sheet, '', text);
}

/** Made in memory, a part at a time, so that other calls are answered meanwhile. */
export async function renderRequestCopy(source: CopySource): Promise<Buffer> {
  const copy = describe(source);
  const { request, strings } = copy;
  const sheet = createSheet(copy.locale, { Title: request.refNo, Author: copy.authorityName.own });

  for (const part of [letterhead, summary, officialAnswer, applicantDetails, submission]) {
    part(sheet, copy);
    await nextTurn();
  }
  heading(sheet, strings.timeline);
  for (const [index, event] of request.events.entries()) {
    step(sheet, copy, event, request.events[index - 1]);
    await nextTurn();
  }
  const style = styles.small;
  return sheet.finish((page, pages) => {
    sheet.row(
      { text: request.refNo, style, share: 0.5 },
      { text: strings.page(page, pages), style, share: 0.5, atEnd: true }
    );
    sheet.row({ text: strings.made(copy.dayOf(copy.now)), style });
  });
}
