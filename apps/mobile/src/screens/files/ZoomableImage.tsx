import { useEffect, useRef, useState } from 'react';
import { Image, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { IconButton } from '../../components/ActionButton';
import { Grow, Row } from '../../components/layout';
import { directionProps } from '../../device/ui/direction';
import { ignoreFailure } from '../../domain/failure';
import { useTranslation } from '../../i18n/translation';

const MOST_ZOOM = 8;

/** Scrolls one way, and keeps the same spot in the middle when its content changes size. */
function Pan({ horizontal, span, children }: ScrollViewProps & Readonly<{ span: number }>) {
  const scroller = useRef<ScrollView>(null);
  const middle = useRef(0.5);
  const length = useRef(0);
  const [axis, side] = horizontal ? (['x', 'width'] as const) : (['y', 'height'] as const);
  return (
    <ScrollView
      ref={scroller}
      horizontal={horizontal}
      tabIndex={0}
      contentContainerStyle={styles.centred}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent: { contentOffset, contentSize } }) => {
        // A change of size also scrolls, which is not the user's doing.
        if (Math.abs(contentSize[side] - length.current) > 1) return;
        middle.current = (contentOffset[axis] + span / 2) / contentSize[side];
      }}
      onContentSizeChange={(width, height) => {
        length.current = { width, height }[side];
        const offset = middle.current * length.current - span / 2;
        scroller.current?.scrollTo({ [axis]: offset, animated: false });
      }}
    >
      {children}
    </ScrollView>
  );
}

/** Buttons rather than a pinch, so that it works with one finger and with a screen reader. */
export function ZoomableImage({ uri, label }: Readonly<{ uri: string; label: string }>) {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState(1);
  const [zoom, setZoom] = useState(1);
  useEffect(() => {
    void Image.getSize(uri, (width, height) => setShape(width / height), ignoreFailure);
  }, [uri]);

  const width = zoom * Math.min(frame.width, frame.height * shape);
  return (
    <>
      <Grow
        {...directionProps(false)}
        style={styles.picture}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Pan span={frame.height}>
          <View>
            <Pan horizontal span={frame.width}>
              <Image
                accessible
                aria-label={label}
                source={{ uri }}
                resizeMode="contain"
                // Android would otherwise decode it only as sharp as it is first drawn.
                resizeMethod="scale"
                style={{ width, height: width / shape }}
              />
            </Pan>
          </View>
        </Pan>
      </Grow>
      <Row style={styles.controls}>
        <IconButton
          icon="magnify-minus-outline"
          label={t('files.zoomOut')}
          onPress={() => setZoom(Math.max(1, zoom / 2))}
        />
        <IconButton
          icon="magnify-plus-outline"
          label={t('files.zoomIn')}
          onPress={() => setZoom(Math.min(MOST_ZOOM, zoom * 2))}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Offsets would otherwise count from a different edge on each platform.
  picture: { direction: 'ltr' },
  centred: { flexGrow: 1, justifyContent: 'center' },
  controls: { justifyContent: 'center', padding: 8 },
});
