const MEBIBYTE = 1024 * 1024;

/** Every limit that both the app and the server act on. Lengths count Unicode code points. */
export const limits = {
  nameLength: 200,
  idNumberLength: 40,
  longTextLength: 3000,
  explanationMinLength: 20,
  messageLength: 2000,
  fileNameLength: 255,
  passwordMinLength: 8,
  passwordLength: 200,
  earliestYear: 1900,

  fileBytes: 10 * MEBIBYTE,
  filesPerSubmission: 10,
  filesPerMessage: 10,
  openRequestsPerService: 5,
  pageSize: 50,

  codeLength: 6,
  codeTries: 5,
  codeLifetimeSeconds: 300,
  resendWaitSeconds: 60,
  resendWindowSeconds: 3600,
  autoCloseDays: 30,
  erasePromiseDays: 30,
} as const;

/** The file limit as people are told it. */
export const fileMegabytes = limits.fileBytes / MEBIBYTE;

/** The accepted kinds of file, by extension. */
export const fileMimes = {
  pdf: 'application/pdf',
  jpg: 'image/jpeg',
  png: 'image/png',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
} as const;

export type FileMime = (typeof fileMimes)[keyof typeof fileMimes];
