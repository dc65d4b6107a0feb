import type { Message, Notification, StatusChange } from '@complaints/contracts';

export type Announcements = {
  message: [message: Message];
  statusChange: [userId: string, change: StatusChange];
  notification: [userId: string, notification: Notification];
  changed: [userId: string];
  sessionsEnded: [tokenHashes: string[]];
};

export type AnnouncementName = keyof Announcements;

export type Announcement = {
  [Name in AnnouncementName]: [Name, ...Announcements[Name]];
}[AnnouncementName];
