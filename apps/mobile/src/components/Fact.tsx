import { View } from 'react-native';

import { Copy } from './Copy';

export function Fact({ label, value }: Readonly<{ label: string; value: string }>) {
  return (
    <View>
      <Copy size="detail" tone="mutedInk">
        {label}
      </Copy>
      <Copy typed>{value}</Copy>
    </View>
  );
}
