import { useEffect, useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';

import { GlyphButton } from '../../components/ActionButton';
import { Grow, Row } from '../../components/layout';
import { ignoreFailure } from '../../domain/failure';
import { useWords } from '../../i18n/words';

const MOST_ZOOM = 8;

/** Buttons rather than a pinch, so that it works with one finger and with a screen reader. */
export function ZoomableImage({ uri, label }: Readonly<{ uri: string; label: string }>) {
  const { t } = useWords();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [shape, setShape] = useState(1);
  const [zoom, setZoom] = useState(1);
  useEffect(() => {
    void Image.getSize(uri, (width, height) => setShape(width / height), ignoreFailure);
  }, [uri]);

  const width = zoom * Math.min(frame.width, frame.height * shape);
  return (
    <>
      <Grow onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.centred}>
          <View>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.centred}>
              <Image
                accessible
                aria-label={label}
                source={{ uri }}
                resizeMode="contain"
                // Android would otherwise decode it only as sharp as it is first drawn.
                resizeMethod="scale"
                style={{ width, height: width / shape }}
              />
            </ScrollView>
          </View>
        </ScrollView>
      </Grow>
      <Row style={styles.controls}>
        <GlyphButton
          glyph="magnify-minus-outline"
          label={t('files.zoomOut')}
          disabled={zoom === 1}
          onPress={() => setZoom(zoom / 2)}
        />
        <GlyphButton
          glyph="magnify-plus-outline"
          label={t('files.zoomIn')}
          disabled={zoom === MOST_ZOOM}
          onPress={() => setZoom(zoom * 2)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: 'center' },
  controls: { justifyContent: 'center', padding: 8 },
});
