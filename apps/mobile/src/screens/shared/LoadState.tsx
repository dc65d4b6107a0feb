import { FailureNotice, type FailureProps } from '../../components/Notice';
import { Spinner } from '../../components/Spinner';

/** Stands in for what has not arrived yet. */
export function LoadState({ failure, retry }: FailureProps) {
  return failure ? <FailureNotice failure={failure} retry={retry} /> : <Spinner />;
}
