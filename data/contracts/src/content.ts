import departments from '../content/departments.json';
import faq from '../content/faq.json';
import tutorials from '../content/tutorials.json';
import type { Department, FaqItem, Slide } from './schemas/content';

// The server's defaults. The app carries them too, for a first launch with no connection.

export const defaultDepartments: Department[] = departments;
export const defaultFaq: FaqItem[] = faq;
export const defaultSlides: Slide[] = tutorials;
