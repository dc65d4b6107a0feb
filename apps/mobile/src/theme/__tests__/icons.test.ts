import fontMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { icons } from '../icons';

test('each icon is where the bundled font has it', () => {
  expect(fontMap).toMatchObject(icons);
});
