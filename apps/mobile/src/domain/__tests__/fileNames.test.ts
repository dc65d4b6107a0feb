import { nameForKind } from '../fileKinds';

test.each([
  ['جواز السفر (١).PDF', 'pdf', 'جواز السفر (١).PDF'],
  ['IMG_1.HEIC', 'jpg', 'IMG_1.jpg'],
  ['scan', 'pdf', 'scan.pdf'],
])('the file %s, sent as %s, is named %s', (name, kind, sent) => {
  expect(nameForKind(name, kind)).toBe(sent);
});
