import { phone } from '../../../test-utils';

const open = () => require('../database').openDatabase();

test('what was committed outlives a kill, and nothing else does', async () => {
  const before = await open();
  await before.execAsync('CREATE TABLE notes (text)');
  await before.runAsync('INSERT INTO notes VALUES (?)', 'committed');
  await before.execAsync("BEGIN; INSERT INTO notes VALUES ('half done')");
  await phone.killApp();
  void before.runAsync('INSERT INTO notes VALUES (?)', ['from the killed app']);

  const after = await open();
  expect(await after.getAllAsync('SELECT text FROM notes')).toEqual([{ text: 'committed' }]);
  expect(phone.rawStorage()).toContain('committed');
});
