import type { NotificationType } from './api';

/** Android's notification channels, which a member can silence one by one. */
export const pushChannels = ['tables', 'chat', 'nearby'] as const;
export type PushChannel = (typeof pushChannels)[number];

const specialChannels: Partial<Record<NotificationType, PushChannel>> = {
  message: 'chat',
  newInCity: 'nearby',
  wishMatched: 'nearby',
  tableForming: 'nearby',
};

export const pushChannelOf = (type: NotificationType): PushChannel =>
  specialChannels[type] ?? 'tables';
