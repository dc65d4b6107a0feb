import type { help as english } from '../en/help';

export const help: typeof english = {
  help: { tutorials: 'طريقة استخدام التطبيق', faq: 'الأسئلة الشائعة' },
};
