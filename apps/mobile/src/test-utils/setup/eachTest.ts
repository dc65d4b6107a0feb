import { format } from 'node:util';

import { cleanup } from '@testing-library/react-native';

import { endLaunch } from '../lifecycle';
import { resetState } from '../state';

// react-native-modal 13 reads a deprecated export of React Native, which still works.
const NOT_OURS = /^InteractionManager has been deprecated/;

const complaints = [];

for (const level of ['warn', 'error']) {
  // Collected, not thrown: the code that logs might catch the throw.
  console[level] = (...parts) => {
    const text = format(...parts);
    if (!NOT_OURS.test(text)) complaints.push(`console.${level}: ${text}`);
  };
}

afterEach(async () => {
  await cleanup();
  endLaunch();
  resetState();
  if (complaints.length > 0) throw new Error(complaints.splice(0).join('\n\n'));
});
