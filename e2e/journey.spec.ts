import { docx, pdf, png } from './support/files';
import { fileRequest, story } from './support/filing';
import { tap } from './support/tap';
import { expect, test } from './support/test';
import { rowOf } from './support/tracking';

for (const [language, colorScheme, width] of [
  ['ar', 'light', 320],
  ['ar', 'dark', 390],
  ['en', 'light', 390],
  ['en', 'dark', 320],
] as const) {
  test(`all three services, through to an answer, on accessible screens (${language}, ${colorScheme}, ${width})`, async ({
    citizen,
    page,
    reviewer,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 760 });
    citizen.audited = true;
    await citizen.register(language);
    const { account, chat, files, help, notifications, service, tracking } = citizen.words;
    await citizen.check('empty-list');
    await citizen.openTab('New');
    await citizen.check('services');

    const complaint = await fileRequest(citizen, 'complaint', [await png('scan.png')]);
    expect((await reviewer.read(complaint)).fields).toMatchObject({
      departmentId: 'traffic',
      incidentDate: '2024-03-27',
      description: story(citizen),
    });
    await citizen.press(`${files.open}: scan.png`);
    await expect(page.getByRole('img', { name: 'scan.png' }).first()).toBeVisible();
    await citizen.check('image');
    await citizen.goBack();
    await citizen.goBack();

    const passport = pdf('جواز السفر (١).PDF');
    const travelBan = await fileRequest(citizen, 'travelBan', [passport]);
    const filed = await reviewer.read(travelBan);
    expect(filed).toMatchObject({
      fields: { dateOfBirth: '1990-01-01', countryOfResidence: 'DE' },
      attachments: [{ fileName: passport.name }],
    });
    expect(await reviewer.download(filed.attachments[0]!.id)).toEqual(passport.buffer);
    await citizen.goBack();

    const inquiry = await fileRequest(citizen, 'detainee', [docx('letter.docx')]);
    expect((await reviewer.read(inquiry)).fields).toMatchObject({
      dateOfBirth: '1992',
      detentionDate: '2013-06',
    });

    const message = citizen.either('نبحث في السجلات.', 'We are searching the records.');
    await reviewer.assign(inquiry, 'prisons');
    await citizen.press(tracking.openChat);
    await reviewer.write(inquiry, message);
    await citizen.sees(message);
    await citizen.type(chat.message, citizen.either('شكرًا لكم.', 'Thank you.'));
    await citizen.press(chat.send);
    await citizen.sees(chat.sent);
    await citizen.check('chat');
    await citizen.goBack();

    const answer = citizen.either('هو في السجن المركزي.', 'He is in the central prison.');
    await reviewer.move(inquiry, 'resolved', answer);
    await citizen.sees(tracking.answer);
    await citizen.sees(answer);
    await citizen.check('answer');
    await citizen.goBack();
    for (const { name } of Object.values(service)) await citizen.sees(name);
    await citizen.check('list');

    await citizen.openTab('Notifications');
    await citizen.sees(new RegExp(notifications.message));
    await citizen.check('notifications');
    await citizen.openTab('Help');
    await citizen.sees(help.faq);
    await citizen.check('help');
    await citizen.openTab('Account');
    await citizen.check('account');
    for (const screen of ['profile', 'changePhone', 'changePassword', 'deletion'] as const) {
      await citizen.press(account[screen]);
      await expect(citizen.button(citizen.words.app.back)).toBeVisible();
      await citizen.check(screen);
      await citizen.goBack();
    }

    await citizen.press(account.logOut);
    await citizen.press(citizen.words.signIn.logIn);
    await citizen.askToLogIn(citizen.phone);
    await citizen.enterCode();
    await tap(rowOf(citizen, inquiry));
    await citizen.sees(answer);
  });
}
