import { requireOnline } from '../session/connection';
import { openAccount } from '../session/openAccount';
import { noteUser } from '../session/profile';

/** Whether unread updates are also told by text. `useProfile` then holds the server's answer. */
export async function setTextAlerts(on: boolean): Promise<void> {
  const { api } = openAccount();
  await requireOnline();
  noteUser(await api.setTextAlerts(on));
}
