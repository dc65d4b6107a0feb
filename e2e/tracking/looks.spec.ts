import { pdf, png } from '../support/files';
import { story } from '../support/filing';
import { enlargeText } from '../support/largeText';
import { INQUIRY } from '../support/seed';
import { tap } from '../support/tap';
import { expect, test } from '../support/test';
import { bannerOf, registerToFile, rowOf } from '../support/tracking';

// With SCREENSHOT_DIR set, the first two also take the README's pictures.
for (const [language, colorScheme, width, text] of [
  ['en', 'light', 390, 'usual'],
  ['ar', 'dark', 390, 'usual'],
  ['ar', 'light', 320, 'doubled'],
  ['en', 'dark', 320, 'doubled'],
] as const) {
  test(`tracking screens are accessible and clip nothing (${language}, ${colorScheme}, ${width}, ${text} text)`, async ({
    citizen,
    context,
    page,
    reviewer,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: width * 2 });
    const file = await registerToFile(citizen, language);
    const { app, chat, tracking } = citizen.words;
    if (text === 'doubled') await enlargeText(citizen);
    citizen.audited = true;
    async function backToTopOfList() {
      await citizen.goBack();
      await page.mouse.move(width / 2, width);
      await page.mouse.wheel(0, -4000);
    }
    const check = (screen) => citizen.check(`tracking-${screen}`);
    await citizen.openTab('New');
    await check('services');
    await citizen.openTab('Notifications');
    await check('no-notifications');
    await citizen.openTab('Requests');

    const inquire = (...names) =>
      file('detainee', { ...INQUIRY, fullName: citizen.either(names[0], names[1]) });
    const submitted = await inquire('هادي حداد', 'Hadi Haddad');
    await tap(rowOf(citizen, submitted));
    await check('submitted');
    await citizen.press(tracking.openChat);
    await check('unassigned-chat');
    await citizen.goBack();
    await backToTopOfList();

    const answered = await inquire('سامر حداد', 'Samer Haddad');
    await tap(rowOf(citizen, answered));
    await reviewer.assign(answered, 'prisons');
    const notice = citizen.either(
      'يؤسفنا إبلاغكم بأن السجلات تفيد بوفاته عام 2014.',
      'We regret to tell you that the records show that he died in 2014.'
    );
    await reviewer.move(answered, 'resolved', notice, [pdf('record.pdf')]);
    await citizen.sees(notice);
    await check('neutral-answer');
    await backToTopOfList();

    const lifted = await file('travelBan', {
      fullName: citizen.either('ليلى حداد', 'Layla Haddad'),
      motherName: citizen.either('مريم', 'Maryam'),
      dateOfBirth: '1970-01-01',
      nationalId: '01020304050',
      passportNumber: 'N1234567',
      countryOfResidence: 'DE',
      reason: story(citizen),
    });
    await tap(rowOf(citizen, lifted));
    await reviewer.assign(lifted, 'legalAffairs');
    const answer = citizen.either(
      'رُفع منع السفر المسجّل بحقك، وأُبلغت المنافذ الحدودية بذلك. القرار مرفق.',
      'The travel ban recorded against you is lifted, and the border crossings have been told. The decision is attached.'
    );
    await reviewer.move(lifted, 'resolved', answer, [
      pdf(citizen.either('قرار رفع المنع.pdf', 'Decision.pdf'), 84_000),
    ]);
    await citizen.sees(answer);
    await check('answer');
    await citizen.text(citizen.words.step.closing).scrollIntoViewIfNeeded();
    await check('timeline');
    await backToTopOfList();

    const asked = await inquire('عمر حداد', 'Omar Haddad');
    await tap(rowOf(citizen, asked));
    await reviewer.assign(asked, 'prisons');
    const question = citizen.either('عند أي حاجز أُوقف؟', 'At which checkpoint was he stopped?');
    await reviewer.move(asked, 'needsInfo', question, [await png('map.png')]);
    await reviewer.write(
      asked,
      citizen.either('للاستفسار: +963 944 567 890', 'Or call +963 944 567 890.')
    );
    await citizen.sees(`${tracking.openChat} (1)`);
    await expect(citizen.button(/map\.png/).locator('img')).toBeAttached();
    await check('question');
    await reviewer.assign(submitted, 'prisons');
    await expect(bannerOf(citizen, submitted)).toBeVisible();
    await check('banner');
    await backToTopOfList();

    await reviewer.assign(submitted, 'police');
    await expect(bannerOf(citizen, submitted)).toBeVisible();
    await check('list');
    await expect(bannerOf(citizen, submitted)).toHaveCount(0);
    await citizen.openTab('Notifications');
    await check('notifications');

    await citizen.press(new RegExp(`^${citizen.words.notifications.message}`));
    await citizen.type(chat.message, citizen.either('الحاجز الشمالي.', 'The northern one.'));
    await citizen.press(chat.send);
    await expect(citizen.text(chat.sent)).toBeInViewport();
    await check('chat');
    await context.setOffline(true);
    for (const name of [app.retry, chat.send])
      await expect(citizen.button(name)).toBeInViewport({ ratio: 1 });
    await check('offline-chat');
    await citizen.press(chat.attach);
    await expect(citizen.button(app.cancel)).toBeInViewport({ ratio: 1 });
    await check('file-sources');
  });
}
