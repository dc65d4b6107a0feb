import { fireEvent, render, screen } from '@testing-library/react-native';

import { en } from '../../../i18n/en';
import { phone, samplePdf, withStandIn } from '../../../test-utils';
import { eventually, withRunningApp } from '../../../test-utils/runningApp';

const standIn = withStandIn();
const app = withRunningApp();

test('the picker opens once the sheet has gone, and its file joins the draft', async () => {
  await app.restart();
  await app.signIn(await standIn.registerCitizen());
  app.beginFiling('detainee');
  const { FileSourceSheet } = require('../FileSourceSheet');
  const onClose = jest.fn();
  await render(<FileSourceSheet draftKey="detainee" onClose={onClose} />);

  phone.willPick(samplePdf());
  await fireEvent.press(screen.getByRole('button', { name: en.files.documents }));

  await eventually(() =>
    expect(app.filingDraft('detainee').files).toMatchObject([{ fileName: 'papers.pdf' }])
  );
  expect(onClose).toHaveBeenCalledTimes(1);
});
