import { limits } from '@complaints/contracts';

const codeMinutes = limits.codeLifetimeSeconds / 60;

export const account = {
  signIn: {
    chooseLanguage: 'Choose your language',
    skip: 'Skip',
    next: 'Next',
    done: 'Done',
    welcome:
      'File a request from anywhere and follow it to its answer. No paperwork, no office visit.',
    register: 'Register',
    logIn: 'Log in',
    whoSees:
      'Only the authority’s staff who handle your requests see these details. They are stored encrypted.',
    fullName: 'Full name',
    nationalId: 'National ID number',
    nationalIdHint: 'You can leave this empty, for example to ask about a detainee.',
    phone: 'Mobile number',
    password: 'Password',
    passwordHint: `At least ${limits.passwordMinLength} characters, with a letter and a digit.`,
    confirmation: 'Confirm password',
    sendCode: 'Send code',
    isNumberRight: 'Is %{phone} right? It does not look like a mobile number.',
    correctNumber: 'Correct the number',
    numberIsRight: 'Yes, send the code',
    forgot: 'Forgot password',
    forgotBody:
      'If this number has an account, we will text it a code for choosing a new password.',
    resetExpired: 'The time for choosing a new password has run out. Ask for a new code.',
    newPassword: 'New password',
    savePassword: 'Save password',
    verifyTitle: 'Verify code',
    codeSent: `Enter the code sent by text to %{phone}. It works for ${codeMinutes} minutes.`,
    codeSentIfKnown: `A code is on its way to %{phone}, if this number has an account. It works for ${codeMinutes} minutes.`,
    code: 'Verification code',
    verify: 'Verify',
    resend: 'Resend code',
    resendIn: 'Resend code (%{seconds})',
    resent: 'A new code is on its way.',
    resentIfKnown: 'A new code is on its way, if this number has an account.',
    cannotResend: 'This code can no longer be sent again.',
    startAgain: 'Start again',
    otherNumber: 'Use another number',
    biometrics: 'Fingerprint or face unlock',
    biometricsBody:
      'Anyone whose fingerprint or face is saved on this phone will be able to open the app.',
    enable: 'Turn on',
    unlock: 'Unlock',
    usePassword: 'Use password',
  },
  notice: {
    expired: 'Your session has ended. Log in again: your drafts are kept.',
    deleted: `Your deletion request is confirmed. Your data will be erased within ${limits.erasePromiseDays} days, except records that the law requires to be kept.`,
    codeUsed: 'That code may already have been used. Log in with your password.',
    resetCodeUsed:
      'That code no longer works, and your password is unchanged. Choose Forgot password for a new code.',
    tryNewPassword:
      'A reply was lost, so your password may already have changed. Log in with the new one. If it is refused, the old one still holds.',
    passwordReset: 'Your password is changed. Log in with the new one.',
    usePassword: 'Log in with your password to continue.',
    phoneChanged: 'Your phone number is changed. Use it the next time you log in.',
    passwordChanged: 'Your password is changed.',
    phoneMayHaveChanged:
      'No reply arrived, so your phone number may have changed. Open Profile to check.',
    passwordMayHaveChanged:
      'No reply arrived, so your password may have changed. Try the new one first when you next log in.',
  },
  account: {
    profile: 'Profile',
    since: 'Registered on',
    profileUnchecked: 'The service could not be reached, so these details may be out of date.',
    changePhone: 'Change phone number',
    newPhone: 'New mobile number',
    samePhone: 'This is already your number. Enter the new one.',
    phoneTaken: 'This number belongs to another account, so yours is unchanged.',
    currentPassword: 'Current password',
    wrongPassword: 'The current password is wrong.',
    changePassword: 'Change password',
    samePassword: 'This is your current password. Choose a different one.',
    textAlerts: 'Text me about updates',
    textAlertsHint:
      'Sent when an update stays unread. It gives only the reference number, but anyone who reads your texts will see it.',
    language: 'Language',
    appearance: 'Theme',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
    logOut: 'Log out',
    logOutUnsent:
      'A request or message of yours has not been sent yet. It stays on this phone, and will go when you next log in here.',
    confirmDeletion: 'Confirm deletion',
    codeDeletes: 'This code deletes your account and your requests. That cannot be undone.',
    deleteNow: 'Delete my account',
    deletion: 'Request data deletion',
    deletionBody: `You will be logged out, and your account, requests, files and drafts will be erased within ${limits.erasePromiseDays} days, except records that the law requires to be kept. Open requests will get no answer. This cannot be undone.`,
  },
};
