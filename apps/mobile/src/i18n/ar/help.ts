import type { help as english } from '../en/help';

export const help: typeof english = {
  help: {
    tutorials: 'طريقة استخدام التطبيق',
    slide: '%{slide} من %{slides}',
    faq: 'الأسئلة الشائعة',
    noMatches: 'لا يوجد سؤال مطابق. جرّب كلمة أخرى.',
    contact: 'التواصل مع الجهة',
    phone: 'الهاتف',
    email: 'البريد الإلكتروني',
    website: 'الموقع الإلكتروني',
  },
};
