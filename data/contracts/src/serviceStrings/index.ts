import { ar } from './ar';
import { en } from './en';

/** The services' words, for the app's screens and the server's PDF alike. */
export const serviceStrings = { ar, en };

export * from './calendarDate';
export * from './countries';
