import type { outbox as english } from '../en/outbox';

export const outbox: typeof english = {
  outbox: {
    notFiled: 'لم يُقدَّم الطلب بعد',
    refused: 'لم يُقدَّم الطلب',
    notSent: 'لم تُرسَل',
    sending: 'جارٍ الإرسال…',
    sendingFiles: 'جارٍ إرسال الملفات: %{percent}%',
    downloading: 'جارٍ التنزيل %{percent}%',
    waiting: 'بانتظار الاتصال.',
    stalled: 'لا تقدّم منذ %{seconds} ثانية. بانتظار اتصال أفضل.',
    carriesOn: 'يتابع التطبيق الإرسال تلقائيًا كلما كان مفتوحًا.',
    offline: 'لم يُرسَل شيء بسبب انقطاع الاتصال. ما كتبته محفوظ.',
    cancel: 'إلغاء الإرسال',
    stop: 'عدم الإرسال',
    stopBody: 'سيتوقف الإرسال، ويعود ما كتبته مسودة.',
    keepSending: 'متابعة الإرسال',
    inLine: 'بانتظار دوره',
    edit: 'تعديل',
    discardBody: 'ستُحذف هذه الرسالة من هذا الهاتف.',
    tooManyFiles: 'تحمل الرسالة %{limit} ملفات على الأكثر. أزل بعضها.',
    dismiss: 'إخفاء',
    passwordProtected: 'هذا الملف مشفّر. إذا طلب كلمة مرور فلن يتمكن الموظفون من فتحه.',
  },
};
