import authority from '../content/authority.json';
import departments from '../content/departments.json';
import faq from '../content/faq.json';
import tutorials from '../content/tutorials.json';
import type { Authority, Department, FaqItem, Slide } from './schemas/content';

/** What anyone may read. Each name is also its route, and its file in `CONTENT_DIR`. */
export type PublicContent = {
  authority: Authority;
  departments: Department[];
  faq: FaqItem[];
  tutorials: Slide[];
};

export type ContentName = keyof PublicContent;

export const defaultDepartments: Department[] = departments;

/** The server's defaults. The app carries them too, for a first launch with no connection. */
export const defaultContent: PublicContent = { authority, departments, faq, tutorials };

/**
 * The body that the server answers with. Its ETag is the SHA-256 of this text, so the app can name
 * the copy that it holds, also one that it was built with and never fetched.
 */
export function contentBody(content: PublicContent[ContentName]): string {
  return JSON.stringify(Array.isArray(content) ? { items: content } : content);
}
