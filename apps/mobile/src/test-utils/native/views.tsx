// Native views, fonts and layout, none of which Jest has.
import { View } from 'react-native';

/** Pick with `fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, date)`. */
export const datePicker = {
  __esModule: true,
  default: (props) => <View testID="calendar" {...props} />,
};

export const fonts = {
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
};

const SCREEN = { x: 0, y: 0, width: 400, height: 900 };

export const listLayout = {
  measureParentSize: () => SCREEN,
  measureFirstChildLayout: () => SCREEN,
  measureItemLayout: () => ({ ...SCREEN, height: 100 }),
};
