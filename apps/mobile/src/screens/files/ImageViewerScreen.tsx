import { Image, StyleSheet } from 'react-native';

import { Page } from '../../components/Page';
import type { ScreenProps } from '../../navigation/routes';
import { LoadState } from '../shared/LoadState';
import { useImage } from './useImage';

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>) {
  const { file } = route.params;
  const { uri, failure = null, retry } = useImage(file);
  return (
    <Page title={file.fileName} onBack={navigation.goBack}>
      {uri ? (
        <Image
          aria-label={file.fileName}
          source={{ uri }}
          resizeMode="contain"
          style={styles.image}
        />
      ) : (
        <LoadState busy failure={failure} retry={retry} run={retry} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
