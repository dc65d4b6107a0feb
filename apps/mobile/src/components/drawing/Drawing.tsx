import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, type PathProps } from 'react-native-svg';

import { usePalette } from '../../theme/palette';
import { CANVAS, type Layers, type Pen } from './shapes';

// A small drawing needs a thicker pen to stay legible.
const sizes = {
  small: { side: 48, strokeWidth: 2.8 },
  medium: { side: 76, strokeWidth: 2.3 },
  hero: { side: 184, strokeWidth: 1.5 },
};

export type DrawingProps = Readonly<{
  layers: Layers;
  size: keyof typeof sizes;
  /** In grey, where green would read as good news. */
  neutral?: boolean;
}>;

export const Drawing = memo(function Drawing({ layers, size, neutral }: DrawingProps) {
  const palette = usePalette();
  const { side, strokeWidth } = sizes[size];
  const ink = neutral ? palette.mutedInk : palette.action;
  const tint = neutral ? palette.divider : palette.actionTint;
  const pens: Record<Pen, PathProps> = {
    paper: { fill: palette.field, stroke: ink },
    tinted: { fill: tint, stroke: ink },
    solid: { fill: ink, stroke: ink },
    cutout: { fill: palette.onAction },
    line: { fill: 'none', stroke: ink },
    faint: { fill: 'none', stroke: ink, strokeOpacity: 0.45 },
    mark: { fill: 'none', stroke: palette.onAction },
  };
  const middle = CANVAS / 2;
  return (
    <View aria-hidden>
      <Svg
        width={side}
        height={side}
        viewBox={`0 0 ${CANVAS} ${CANVAS}`}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={middle} cy={middle} r={middle} fill={ink} fillOpacity={0.13} />
        {layers.map(([pen, path, transform], index) => (
          <Path key={index} d={path} transform={transform} {...pens[pen]} />
        ))}
      </Svg>
    </View>
  );
});
