import type { Context } from '../context';
import { sendDueAlerts } from './alerts';
import { sendDueNotices } from './notices';

/** Several processes may run this at once. */
export async function sendDueTexts(context: Context) {
  await sendDueNotices(context);
  await sendDueAlerts(context);
}
