import { LRUCache } from 'lru-cache';

import type { Language } from '../lib/enums.ts';
import { notifications } from './en/notifications.ts';
import { formatLongDate, getTranslator } from './translator.ts';

export type NotificationType = keyof typeof notifications;
export const NOTIFICATION_TYPES = Object.keys(notifications) as NotificationType[];

/** Interpolation values. They reach e-mail and push, so they hold no medical detail or ID number. */
export type NotificationParams = Record<string, string | number>;

interface NotificationContent {
  notificationType: NotificationType;
  params: NotificationParams;
  childName: string | null;
}

interface NotificationText {
  title: string;
  body: string;
}

/** Translating a page of notifications costs more than loading it, and every refresh repeats the same texts. */
const textCache = new LRUCache<string, NotificationText>({ max: 5000 });

export function createDateParams(date: string): NotificationParams {
  return { date, dateEn: formatLongDate(date, 'en'), dateAf: formatLongDate(date, 'af') };
}

/** The bell, e-mail and push share this text. */
export function formatNotification(
  { notificationType, params, childName }: NotificationContent,
  language: Language,
): NotificationText {
  const cacheKey = JSON.stringify([language, notificationType, params, childName]);
  const cachedText = textCache.get(cacheKey);
  if (cachedText) return cachedText;

  const t = getTranslator(language);
  const values = { replace: { ...params, childName } };
  const text = {
    title: t(`notifications.${notificationType}.title`, values),
    body: t(`notifications.${notificationType}.body`, values),
  };
  textCache.set(cacheKey, text);
  return text;
}
