import { useEffect, useState } from 'react';

import { exposeImage, type FileInfo } from '../../application/tracking/viewFiles';
import { asFailure, ignoreFailure, type Failure } from '../../domain/failure';

/** A plain copy of an image, which exists only while it is on screen. */
export function useImage({ id, fileName, mime, sizeBytes }: FileInfo, thumbnail = false) {
  const [state, setState] = useState<{ uri?: string; failure?: Failure }>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const leaving = new AbortController();
    const { signal } = leaving;
    const exposing = exposeImage({ id, fileName, mime, sizeBytes }, { signal, thumbnail });
    exposing.then(
      ({ uri }) => signal.aborted || setState({ uri }),
      (error) => signal.aborted || setState({ failure: asFailure(error) })
    );
    return () => {
      leaving.abort();
      exposing.then((file) => file.release()).catch(ignoreFailure);
    };
  }, [id, fileName, mime, sizeBytes, thumbnail, attempt]);
  const retry = () => {
    setState({});
    setAttempt(attempt + 1);
  };
  return { ...state, retry };
}
