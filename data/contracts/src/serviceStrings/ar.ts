import { limits } from '../limits';
import type { en } from './en';

const ownWords = `اكتب بأسلوبك ما لا يقل عن ${limits.explanationMinLength} حرفًا.`;
const approximate = 'تكفي السنة وحدها إن لم تعرف التاريخ بدقة.';

export const ar: typeof en = {
  service: {
    complaint: {
      name: 'شكوى عامة',
      when: 'قدّم شكوى بحق موظف، أو بشأن خدمة من إحدى الإدارات.',
      atHand: ['تاريخ الواقعة ومكانها', 'ما لديك من صور أو وثائق عنها'],
      usefulFiles: 'الصور والإيصالات والمراسلات تدعم شكواك.',
    },
    travelBan: {
      name: 'طلب رفع منع السفر',
      when: 'اطلب رفع منع سفر مسجّل بحقك، من أي بلد كنت فيه.',
      atHand: ['رقمك الوطني', 'جواز سفرك، وإن انتهت صلاحيته'],
      usefulFiles: 'تفيد صورة جواز سفرك، أو أي وثيقة تتعلق بالمنع.',
    },
    detainee: {
      name: 'استعلام عن موقوف',
      when: 'اسأل عن مكان شخص موقوف وعن وضعه.',
      atHand: ['اسمه الكامل واسم والدته', 'سنة ميلاده وسنة توقيفه، ولو بالتقريب'],
      usefulFiles: 'صورة الموقوف أو صورة هويته تساعد في التعرّف عليه.',
    },
  },
  group: {
    complaint: { who: 'الجهة المشكو منها', what: 'الواقعة' },
    travelBan: { who: 'بياناتك', papers: 'وثائقك', what: 'طلبك' },
    detainee: { who: 'بيانات الموقوف', what: 'ما حدث' },
  },
  field: {
    complaint: {
      subject: 'موضوع الشكوى',
      departmentId: 'الإدارة المعنية بالشكوى',
      employee: 'اسم الموظف أو رقمه الوظيفي',
      incidentDate: 'تاريخ الواقعة',
      incidentPlace: 'مكان الواقعة',
      description: 'ماذا حدث؟',
    },
    travelBan: {
      fullName: 'الاسم الكامل',
      motherName: 'اسم الأم',
      dateOfBirth: 'تاريخ الميلاد',
      nationalId: 'الرقم الوطني',
      passportNumber: 'رقم جواز السفر',
      countryOfResidence: 'بلد الإقامة الحالي',
      reason: 'سبب الطلب',
    },
    detainee: {
      fullName: 'الاسم الكامل للموقوف',
      motherName: 'اسم والدة الموقوف',
      dateOfBirth: 'تاريخ ميلاد الموقوف',
      relationship: 'صلة الموقوف بك',
      detentionDate: 'تاريخ التوقيف',
      detentionPlace: 'مكان التوقيف',
      description: 'ماذا تعرف عن التوقيف؟',
    },
  },
  hint: {
    complaint: { description: ownWords },
    travelBan: {
      fullName: 'البيانات في هذا النموذج عنك أنت، الممنوع من السفر.',
      passportNumber: 'يُقبل جواز السفر وإن انتهت صلاحيته.',
      reason: ownWords,
    },
    detainee: {
      dateOfBirth: approximate,
      detentionDate: approximate,
      description: 'كل تفصيل يفيد: من أوقفه، ومن أين، ومتى وصلك آخر خبر عنه.',
    },
  },
  choice: {
    complaint: { subject: { employee: 'موظف', service: 'خدمة تقدّمها إدارة' } },
    travelBan: {},
    detainee: {
      relationship: {
        child: 'ابني أو ابنتي',
        parent: 'أبي أو أمي',
        spouse: 'زوجي أو زوجتي',
        sibling: 'أخي أو أختي',
        relative: 'قريب آخر',
        client: 'موكّلي',
        other: 'شخص آخر',
      },
    },
  },
  missing: { answer: 'لم يُذكر', service: 'طلب' },
};
