import { AppText } from '../../components/AppText';
import { Failure, type FailureCode } from '../../domain/failure';
import { failureText } from '../../i18n/failureText';
import { useTranslation } from '../../i18n/translation';
import { useSpoken } from '../shared/useSpoken';

export function RefusalCause({ title, code }: Readonly<{ title: string; code: FailureCode }>) {
  const cause = failureText(useTranslation(), new Failure(code));
  useSpoken(`${title}. ${cause}`);
  return (
    <>
      <AppText size="tag" tone="alarm">
        {title}
      </AppText>
      <AppText size="detail">{cause}</AppText>
    </>
  );
}
