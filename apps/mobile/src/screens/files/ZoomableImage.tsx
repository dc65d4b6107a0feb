import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { IconButton } from '../../components/ActionButton';
import { Row } from '../../components/layout';
import { directionProps } from '../../device/ui/direction';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';
import { fitScale, FITTED, keepInFrame, panBy, zoomBy, type Size, type Zoom } from './zoom';

const CENTRE = { x: 0, y: 0 };

/** All that the gestures do, for one finger, a keyboard or a screen reader. Steps are in frames. */
const buttons = [
  { name: 'zoomOut', icon: 'magnify-minus-outline', factor: 0.5, x: 0, y: 0 },
  { name: 'zoomIn', icon: 'magnify-plus-outline', factor: 2, x: 0, y: 0 },
  { name: 'moveLeft', icon: 'pan-left', factor: 1, x: 0.5, y: 0 },
  { name: 'moveUp', icon: 'pan-up', factor: 1, x: 0, y: 0.5 },
  { name: 'moveDown', icon: 'pan-down', factor: 1, x: 0, y: -0.5 },
  { name: 'moveRight', icon: 'pan-right', factor: 1, x: -0.5, y: 0 },
] as const;

function useZoom(image: Size, frame: Size) {
  const zoom = useSharedValue(FITTED);
  const show = (next: Zoom) => {
    'worklet';
    zoom.set(keepInFrame(next, image, frame));
  };
  const zoomAt = (factor: number, x: number, y: number) => {
    'worklet';
    show(zoomBy(zoom.get(), factor, { x: x - frame.width / 2, y: y - frame.height / 2 }));
  };

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomAt(scaleChange, focalX, focalY)
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => show(panBy(zoom.get(), changeX, changeY))),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(({ x, y }) => (zoom.get().scale > 1 ? show(FITTED) : zoomAt(3, x, y)))
  );
  const style = useAnimatedStyle(() => {
    const { scale, x, y } = keepInFrame(zoom.get(), image, frame);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale * fitScale(image, frame) }],
    };
  });
  const step = ({ factor, x, y }: (typeof buttons)[number]) =>
    show(panBy(zoomBy(zoom.get(), factor, CENTRE), x * frame.width, y * frame.height));
  return { gesture, style, step };
}

export function ZoomableImage({ uri, label }: Readonly<{ uri: string; label: string }>) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 1, height: 1 });
  const [image, setImage] = useState<Size | null>(null);
  const { gesture, style, step } = useZoom(image ?? frame, frame);
  useEffect(() => {
    void Image.getSize(uri, (width, height) => setImage({ width, height }), ignoreFailure);
  }, [uri]);

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
          {/* Laid out at its own size and scaled down: a phone decodes it only as large as its view. */}
          <Animated.View style={[styles.paper, image, style]}>
            {image && (
              <Image
                accessible
                aria-label={label}
                source={{ uri }}
                resizeMethod="scale"
                style={image}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <Row {...directionProps(false)} style={styles.controls}>
        {buttons.map((button) => (
          <IconButton
            key={button.name}
            repeatable
            icon={button.icon}
            label={t(`files.${button.name}`)}
            onPress={() => step(button)}
          />
        ))}
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  // White in both themes, or black writing on a transparent image would vanish in the dark.
  paper: { position: 'absolute', backgroundColor: 'white' },
  controls: { direction: 'ltr', justifyContent: 'center', columnGap: 4, paddingVertical: 8 },
});
