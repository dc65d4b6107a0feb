import { View } from 'react-native';

import { AppText } from './AppText';

export function LabelledValue({ label, value }: Readonly<{ label: string; value: string }>) {
  return (
    <View>
      <AppText size="detail" tone="mutedInk">
        {label}
      </AppText>
      <AppText typed>{value}</AppText>
    </View>
  );
}
