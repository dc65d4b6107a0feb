// Native views, fonts and layout, none of which Jest has.
import { useImperativeHandle, useState } from 'react';
import { ScrollView, View } from 'react-native';

function BottomSheet({ ref, index = 0, onClose, onDismiss, children }) {
  const [shown, setShown] = useState({ index, open: index >= 0 });
  if (shown.index !== index) setShown({ index, open: index >= 0 });

  useImperativeHandle(ref, () => {
    const open = () => setShown({ index, open: true });
    const close = () => {
      setShown({ index, open: false });
      onClose?.();
      onDismiss?.();
    };
    return { present: open, expand: open, snapToIndex: open, dismiss: close, close };
  });
  return shown.open ? <View>{children}</View> : null;
}

export const bottomSheet = {
  __esModule: true,
  default: BottomSheet,
  BottomSheet,
  BottomSheetModal: (props) => <BottomSheet {...props} index={-1} />,
  BottomSheetView: View,
  BottomSheetScrollView: ScrollView,
};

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
