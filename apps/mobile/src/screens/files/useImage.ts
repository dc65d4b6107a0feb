import { useEffect, useEffectEvent, useState } from 'react';

import { useCatchUps } from '../../application/tracking/catchUp';
import { exposeImage, type Viewable } from '../../application/tracking/viewFiles';
import { asFailure, ignoreFailure, type Failure } from '../../domain/failure';

/** A plain copy of an image, which exists only while it is on screen. */
export function useImage({ id, fileName, mime, sizeBytes }: Viewable) {
  const [state, setState] = useState<{ uri?: string; failure?: Failure }>({});
  const [attempt, setAttempt] = useState(0);
  useEffect(() => {
    const exposing = exposeImage({ id, fileName, mime, sizeBytes });
    exposing.then(
      ({ uri }) => setState({ uri }),
      (error) => setState({ failure: asFailure(error) })
    );
    return () => void exposing.then((file) => file.release()).catch(ignoreFailure);
  }, [id, fileName, mime, sizeBytes, attempt]);
  const retry = async () => {
    setState({});
    setAttempt(attempt + 1);
  };
  const retryIfFailed = useEffectEvent(() => state.failure && void retry());
  useEffect(() => useCatchUps.subscribe(() => retryIfFailed()), []);
  return { ...state, retry };
}
