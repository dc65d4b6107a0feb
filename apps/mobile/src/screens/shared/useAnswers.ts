import { answersOf, type RequestFields } from '@complaints/contracts';

import { useContent } from '../../application/content';
import { useTranslation } from '../../i18n/translation';

/** A request's fields in words, as both the review and the detail show them. */
export function useAnswers(type: string, fields: RequestFields) {
  const departments = useContent((content) => content.departments);
  return answersOf({ type, fields }, useTranslation().language, departments);
}
