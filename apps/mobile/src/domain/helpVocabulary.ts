// Belongs to the search, not to the questions, so that it also serves an authority's own FAQ.

/** Words that say nothing of what is asked. */
export const fillerWords = `
  a an the i me my we you your it its is are was am be do does did can could will would should how
  what why which to of in on at for with and or if this that there have has not no don didn t s
  want need please about get got from too yet still much up
  كيف ما ماذا لماذا هل في على عن إلى أن إن إذا أو و لا لم لي أنا هذا هذه مع يمكن يمكنني أريد أستطيع
  أفعل شو ليش بدي عايز أبغى ازاي شلون من عم بدو ممكن عندي`;

/** Each line holds words that people use for one thing. A word also finds those that it begins. */
export const synonyms = [
  'sms text نصية مسج',
  'code otp pin verification رمز كود تحقق',
  'password passcode مرور سر سرية باسورد باسوورد',
  'forgot forget forgotten reset recover نسيت نسيان استعادة استرجاع',
  'track follow progress تتبع أتتبع متابعة أتابع',
  'status حالة',
  'fingerprint biometric face touch بصمة وجه',
  'detainee detained prisoner prison arrest jail missing disappeared son brother husband father ابني أخي زوجي موقوف توقيف معتقل اعتقال سجين سجن مسجون محبوس محتجز مفقود',
  'delete erase remove deletion deactivate حذف أحذف مسح أمسح',
  'lost lose stolen فقدت ضاع ضاعت ضيعت أضعت سرق سرقة انسرق',
  'sim شريحة خط سيم',
  'phone mobile telephone هاتف جوال موبايل تلفون تليفون محمول',
  'notification alert push إشعار تنبيه',
  'attach upload photo picture image document scan video size big large فيديو حجم إرفاق أرفق مرفق صور صورة مستند وثيقة وثائق',
  'chat message talk مراسلة أراسل محادثة دردشة شات',
  'mistake edit correct fix amend typo خطأ أخطأت غلط تعديل أعدل تصحيح أصحح',
  'withdraw cancel سحب أسحب إلغاء ألغي',
  'disagree appeal object unfair أوافق اعتراض أعترض طعن تظلم استئناف',
  'long wait delay slow duration متى امتى قديش يستغرق مدة تأخر انتظار',
  'answer reply response رد جواب',
  'reject refuse denied رفض رفضوا مرفوض',
  'complain complaint شكوى أشتكي',
  'ban منع ممنوع حظر',
  'log login logout sign signin دخول خروج',
  'language english arabic لغة عربي إنجليزي إنكليزي',
  'register sign signup create تسجيل أسجل إنشاء أنشئ',
  'abroad overseas خارج مغترب',
  'connection internet offline network wifi اتصال إنترنت نت شبكة',
  'copy print pdf download نسخة طباعة أطبع تنزيل',
  'anonymous privacy private secret safe afraid see هويتك خصوصية سرية أمان آمن خايف خائف يطلع يشوف',
  'change تغيير أغير تبديل',
];
