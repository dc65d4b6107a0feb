// I18nManager is inert in a browser.
import type { Language } from '../types';

export async function applyDirection(language: Language): Promise<void> {
  Object.assign(document.documentElement, { lang: language, ...directionProps(language === 'ar') });
}

export function directionProps(rtl: boolean): object {
  return { dir: rtl ? 'rtl' : 'ltr' };
}

export function textStartAlign(rtl: boolean): 'left' | 'right' {
  return rtl ? 'right' : 'left';
}

export function directedText(text: string, _rtl: boolean): string {
  return text;
}
