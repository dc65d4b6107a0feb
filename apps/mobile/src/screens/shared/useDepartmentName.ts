import { useContent } from '../../application/content';
import { useWords } from '../../i18n/words';

export function useDepartmentName() {
  const { t, either } = useWords();
  const departments = useContent((content) => content.departments);
  return (id: string | null): string => {
    const found = departments.find((department) => department.id === id);
    return found ? either(found.nameAr, found.nameEn) : (id ?? t('tracking.unassigned'));
  };
}
