import { hasNeutralAnswer, serviceName, subjectOf, type Answered } from '@complaints/contracts';

import { useContent } from '../../application/content';
import { useTranslation } from '../../i18n/translation';

/** A request's service, whom it is about, and whether its answer must look neutral. */
export function useRequestTitle(request: Answered = { type: '', fields: {} }) {
  const { language } = useTranslation();
  const departments = useContent((content) => content.departments);
  return {
    name: serviceName(request.type, language),
    subject: subjectOf(request, language, departments),
    neutral: hasNeutralAnswer(request.type),
  };
}
