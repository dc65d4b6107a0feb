import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { phone, withStandIn } from '../../../test-utils';
import { contentFolder } from '../../../test-utils/contentFolder';
import { AuthorityContact } from '../AuthorityContact';

const authority = {
  nameAr: 'وزارة الداخلية',
  nameEn: 'Ministry of the Interior',
  phone: '+963 (11) 222-3333',
  email: 'help@example.org',
  website: 'https://example.org/help',
};

withStandIn({ CONTENT_DIR: contentFolder({ authority }) });

test("Help shows the contact in the server's authority.json, and each one opens", async () => {
  await render(<AuthorityContact />, { wrapper: NavigationContainer });
  await screen.findByText(authority.nameEn, {}, { timeout: 15_000 });
  for (const link of screen.getAllByRole('link')) await fireEvent.press(link);
  expect(phone.state.openedLinks).toEqual([
    'tel:+963112223333',
    'mailto:help@example.org',
    authority.website,
  ]);
});
