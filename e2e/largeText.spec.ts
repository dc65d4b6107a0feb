import { pdf } from './support/files';
import { fileRequest, startForm } from './support/filing';
import { enlargeText } from './support/largeText';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 640 }, colorScheme: 'dark' });

for (const language of ['ar', 'en'] as const) {
  test(`nothing clips in a filing at 320 wide with text doubled, in ${language}`, async ({
    citizen,
    page,
  }) => {
    test.slow();
    await citizen.register(language);
    await enlargeText(citizen);
    await expect(page.getByRole('heading').first()).toHaveCSS('font-size', '48px');

    for (const service of ['travelBan', 'detainee'] as const) {
      await startForm(citizen, service);
      await citizen.press(citizen.words.app.continue);
      await citizen.check(`${service}-errors`);
      await citizen.type(citizen.words.field[service].motherName, 'Maryam');
      await citizen.goBack();
    }
    await citizen.check('cards');
    const { app, filing, service } = citizen.words;
    await citizen.press(`${filing.startOver}: ${service.detainee.name}`);
    await expect(citizen.text(filing.startOverBody)).toBeFocused();
    await citizen.check('dialog');
    await citizen.press(app.cancel);
    await fileRequest(citizen, 'complaint', [pdf('جواز السفر (١).PDF')]);
  });
}
