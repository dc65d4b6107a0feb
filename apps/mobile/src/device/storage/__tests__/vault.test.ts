import { phone } from '../../../test-utils';

const vault = () => require('../vault');

test('a file outlives a restart and a sweep, for its own account only', async () => {
  await vault().writeVaultFile('mother', 'a', Uint8Array.of(1));
  await vault().writeVaultFile('mother', 'a', Uint8Array.of(2));
  await phone.killApp();
  await require('../plainFiles').sweepPlainFiles();

  expect(await vault().readVaultFile('mother', 'a')).toEqual(Uint8Array.of(2));
  expect(await vault().readVaultFile('neighbour', 'a')).toBeNull();
  expect(await vault().listVaultFiles('neighbour')).toEqual([]);
});

test('deleting and erasing can be repeated, and spare other accounts', async () => {
  await vault().writeVaultFile('mother', 'a', Uint8Array.of(1));
  await vault().writeVaultFile('mother', 'b', Uint8Array.of(1));
  await vault().writeVaultFile('neighbour', 'a', Uint8Array.of(1));

  await vault().deleteVaultFile('mother', 'a');
  await vault().deleteVaultFile('mother', 'a');
  expect(await vault().listVaultFiles('mother')).toEqual(['b']);

  await vault().eraseVault('mother');
  await vault().eraseVault('mother');
  expect(await vault().listVaultFiles('mother')).toEqual([]);
  expect(await vault().listVaultFiles('neighbour')).toEqual(['a']);
});

test('a file moves over its namesake, and a repeated move fails and loses nothing', async () => {
  for (const byte of [1, 2]) {
    await vault().writeVaultFile('mother', 'a', Uint8Array.of(byte));
    await vault().moveVaultFile('mother', 'kept', 'a');
  }
  await expect(vault().moveVaultFile('mother', 'kept', 'a')).rejects.toThrow();

  expect(await vault().listVaultFiles('mother')).toEqual([]);
  expect(await vault().readVaultFile('kept', 'a')).toEqual(Uint8Array.of(2));
});
