import { defaultDepartments } from '@complaints/contracts';

import { departmentOptions, diallingOptions } from '../../i18n/options';
import { searchByName } from '../optionSearch';

const english = { language: 'en', either: (_arabic, text) => text };
const searchOf = (options) => searchByName(options, ({ aliases }) => aliases);
const countries = searchOf(diallingOptions(english));
const departments = searchOf(departmentOptions(english, defaultDepartments));

test.each([
  ['SY', ['سورية', 'سوريه', 'سوريا', 'syria', 'الجمهورية العربية السورية', '٩٦٣', '+963']],
  ['US', ['امريكا', 'أميركا', 'America', 'U.S.A', 'usa', 'United States']],
  ['GB', ['England', 'uk', 'Britain', 'بريطانيا', 'انكلترا', 'إنجلترا']],
  ['DE', ['المانيا', 'ألمانية', 'Deutschland', '0049']],
  ['NL', ['Holland', 'the netherlands', 'هولنده']],
  ['AE', ['الامارات', 'دبي', 'UAE']],
  ['SA', ['السعوديه', 'المملكة العربية السعودية', 'Kingdom of Saudi Arabia']],
  ['OM', ['Oman', 'سلطنة عمان']],
  ['QA', ['State of Qatar', 'دولة قطر']],
  ['TR', ['turkey', 'Turkiye', 'تركية']],
  ['DK', ['الدانمارك', 'دنمرك']],
  ['PK', ['Islamic Republic of Pakistan', 'جمهورية باكستان الإسلامية']],
  ['BR', ['Federative Republic of Brazil', 'جمهورية البرازيل الاتحادية']],
  ['PT', ['Portuguese Republic', 'الجمهورية البرتغالية']],
  ['SS', ['Republic of South Sudan', 'جمهورية جنوب السودان']],
  ['SD', ['Republic of the Sudan', 'جمهورية السودان']],
  ['PS', ['دولة فلسطين', 'غزة', 'West Bank']],
  ['CI', ['COTE', 'cote d’ivoire']],
])('%s comes first for %j', (code, queries) => {
  expect(queries.map((query) => countries(query)[0]?.value)).toEqual(queries.map(() => code));
});

test.each([
  ['اداره الاحوال', ['Civil Affairs']],
  ['المُرور', ['Traffic']],
  ['weather', []],
])('searching the departments for %s finds %j', (query, found) => {
  expect(departments(query).map(({ label }) => label)).toEqual(found);
});

test('an empty search keeps the whole list in its order', () => {
  expect(departments(' ')).toEqual(departmentOptions(english, defaultDepartments));
});
