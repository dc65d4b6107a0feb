import { useRequest } from '../../application/tracking/requests';
import { Page } from '../../components/Page';
import type { ScreenProps } from '../../navigation/routes';
import { TransferProgress } from '../outbox/TransferProgress';
import { LoadState } from '../shared/LoadState';
import { RequestTheme } from '../tracking/RequestTheme';
import { useImage } from './useImage';
import { ZoomableImage } from './ZoomableImage';

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>) {
  const { file } = route.params;
  const { uri, failure, retry } = useImage(file);
  const request = useRequest(file.requestId ?? '');
  return (
    <RequestTheme request={request}>
      <Page title={file.fileName} onBack={navigation.goBack} fixed={!!uri} readOnly>
        {uri && <ZoomableImage uri={uri} label={file.fileName} />}
        {failure && <LoadState failure={failure} retry={retry} />}
        {!uri && !failure && <TransferProgress file={file} label="outbox.downloading" />}
      </Page>
    </RequestTheme>
  );
}
