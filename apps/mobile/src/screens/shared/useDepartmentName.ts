import { useContent } from '../../application/content';
import { useTranslation } from '../../i18n/translation';

export function useDepartmentName() {
  const { t, either } = useTranslation();
  const departments = useContent((content) => content.departments);
  return (id: string | null): string => {
    const found = departments.find((department) => department.id === id);
    return found ? either(found.nameAr, found.nameEn) : (id ?? t('tracking.unassigned'));
  };
}
