import { limits } from '@complaints/contracts';

import { plural } from '../plural';

export const app = {
  app: {
    name: 'Citizen Requests',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    retry: 'Retry',
    loading: 'Loading',
    search: 'Search',
    matches: 'Matches: %{found}',
    noMatches: 'Nothing matches. Try fewer letters.',
    offline: 'You are offline.',
    outOfDate: 'What you see may be out of date.',
    lastSynced: 'Offline. Last updated %{time}',
    notSaved: 'Your latest changes could not be saved on this phone. Free some space.',
    rooted:
      'This phone appears to be rooted or jailbroken. Other apps may be able to read your data.',
    unreadable: 'What is saved on this phone could not be opened. Nothing has been erased.',
    otherTab: 'The app is open in another tab. Close that tab, then retry.',
    eraseSaved: 'Erase saved drafts',
    eraseSavedBody: 'Drafts on this phone will be lost. Requests that you submitted are safe.',
  },
  tabs: {
    Requests: 'Requests',
    New: 'New',
    Notifications: 'Notifications',
    Help: 'Help',
    Account: 'Account',
  },
  failure: {
    offline: 'The service could not be reached. Check your connection and retry.',
    timeout: 'The service took too long to answer.',
    phoneStorage: 'This phone could not save or read the data. Free some space and retry.',
    fileLost: 'This phone’s copy of a file cannot be read. Remove the file and add it again.',
    fileLeftOut:
      'Nothing was sent, because a file could not be added. Submit again to send the request without it.',
    unexpected: 'Something went wrong. Nothing that you typed is lost.',
    wrongCredentials: 'The phone number or password is wrong.',
    notFound: 'This could not be found.',
    phoneTaken: 'This phone number already has an account. Log in with it, or use another.',
    openLimit: `You have ${limits.openRequestsPerService} open requests of this kind. You can file another once one is answered.`,
    storageLimit: 'No more files can be stored. Remove some first.',
    chatUnassigned: 'You can write here once a department has been assigned to your request.',
    chatClosed: 'This request is closed, so no more messages can be sent.',
    codeExpired: 'This code has expired. Ask for a new one, or go back and start again.',
    fileTooLarge: `This file is larger than ${limits.fileBytes / 2 ** 20} MB.`,
    fileType: 'Only PDF, JPG, PNG and DOCX files are accepted.',
    emptyFile: 'This file is empty.',
    validation: 'Some answers were not accepted. Check them and try again.',
    wrongCode: 'That code is wrong. Tries left: %{attemptsLeft}',
    rateLimited: 'Too many tries, or the service is busy. Try again later.',
    codeLocked: 'Too many wrong codes. Resend the code to try again.',
    smsUnavailable: 'Text messages cannot be sent right now. Try again shortly.',
    storageFull: 'The service cannot store anything right now. Try again later.',
  },
  /** Refusals for which the server says how long they last. */
  locked: {
    rateLimited: 'Too many tries, or the service is busy. Try again in %{wait}.',
    codeLocked: 'Too many wrong codes. Try again in %{wait}.',
    resendTooSoon: 'You can ask for another code in %{wait}.',
    sendLimit: 'No more codes can be sent for now. Try again in %{wait}.',
  },
  wait: {
    seconds: plural('1 second', '%{count} seconds'),
    minutes: plural('1 minute', '%{count} minutes'),
    hours: plural('1 hour', '%{count} hours'),
  },
};
