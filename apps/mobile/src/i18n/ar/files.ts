import { fileMegabytes, limits } from '@complaints/contracts';

import type { files as english } from '../en/files';

export const files: typeof english = {
  files: {
    rules: `إرفاق الملفات اختياري. يمكنك إرفاق ${limits.filesPerSubmission} ملفات على الأكثر، لا يتجاوز كل منها ${fileMegabytes} ميغابايت، بصيغة PDF أو JPG أو PNG أو DOCX.`,
    location: 'تُزال بيانات الموقع من الصور قبل إرسالها.',
    camera: 'التقاط صورة',
    gallery: 'اختيار من المعرض',
    documents: 'اختيار مستند',
    preparing: 'جارٍ تجهيز الملفات…',
    uploading: 'جارٍ الرفع %{percent}%',
    uploaded: 'تم الرفع',
    remove: 'إزالة',
    removed: 'أُزيل',
    kilobytes: '%{size} كيلوبايت',
    megabytes: '%{size} ميغابايت',
    denied: 'ليس للتطبيق إذن باستخدام الكاميرا. امنحه الإذن من الإعدادات، أو اختر مستندًا.',
    openSettings: 'فتح الإعدادات',
    open: 'فتح',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    moveUp: 'تحريك لأعلى',
    moveDown: 'تحريك لأسفل',
    moveLeft: 'تحريك لليسار',
    moveRight: 'تحريك لليمين',
    leavesApp: 'سيُفتح هذا الملف في تطبيق آخر قد يحتفظ بنسخة منه.',
  },
  refusal: {
    tooLarge: `حجم هذا الملف أكبر من ${fileMegabytes} ميغابايت.`,
    photoTooLarge: `حجم هذه الصورة أكبر من ${fileMegabytes} ميغابايت. استخدم «التقاط صورة» بدلًا من ذلك ليصغّر التطبيق حجمها.`,
    wrongType: 'هذا الملف ليس بصيغة PDF أو JPG أو PNG أو DOCX.',
    empty: 'هذا الملف فارغ.',
    unreadable: 'تعذّرت قراءة هذا الملف.',
    heic: 'تتعذّر هنا قراءة الصور بصيغة HEIC. احفظ الصورة بصيغة JPG وأضفها من جديد.',
    tooMany: `لم يُضَف الملف: الحد الأقصى ${limits.filesPerSubmission} ملفات.`,
    lost: 'أُغلق التطبيق قبل حفظ هذا الملف. أضفه من جديد.',
    notSaved: 'تعذّر حفظ هذا الملف على الهاتف.',
  },
};
