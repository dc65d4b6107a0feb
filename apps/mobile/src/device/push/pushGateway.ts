import * as tray from './tray';
import type { Push, PushGateway } from '../types';

export type { Push, PushGateway };

type LocalPush = PushGateway & {
  deliver(push: Push): Promise<void>;
  /** What Android's settings call these notifications. Give it before `register`. */
  nameChannel(name: string): void;
} & Pick<typeof tray, 'permission' | 'askPermission' | 'withdraw' | 'clear'>;

const receivers = new Set<(push: Push) => void>();

/** The gateway with no vendor: the change feed and the background check call `deliver`. */
export const localPush: LocalPush = {
  // The session token would name this phone to a vendor's gateway; here it goes nowhere.
  register: () => tray.prepare(),
  onReceive(handler) {
    receivers.add(handler);
    return () => void receivers.delete(handler);
  },
  onOpen: tray.watchTaps,
  async deliver(push) {
    for (const receive of receivers) receive(push);
    await tray.show(push);
  },
  nameChannel: tray.nameChannel,
  permission: tray.permission,
  askPermission: tray.askPermission,
  withdraw: tray.withdraw,
  clear: tray.clear,
};
