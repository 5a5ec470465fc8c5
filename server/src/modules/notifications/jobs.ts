import { formatNotification } from '../../i18n/notification-text.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { QueuedJob } from '../../jobs/queue.ts';
import { buildLinkUrl } from '../links/urls.ts';
import { hasSchoolAccess } from '../schools/access.ts';
import { sendSchoolEmail } from './email.ts';
import { findDeliverableNotification } from './queries.ts';

export const notificationEmailJob: QueuedJob<{ notificationId: string }> = {
  name: 'send_notification_email',
  async run(dependencies, { notificationId }) {
    const notification = await findDeliverableNotification(dependencies.database, notificationId);
    if (!notification || !hasSchoolAccess(notification.school, notification.user.role)) return;
    const { user, school } = notification;
    await sendSchoolEmail(dependencies, school, user, {
      ...formatNotification(notification, user.language),
      action: {
        label: getTranslator(user.language)('links.openApp'),
        url: buildLinkUrl(dependencies.settings, user.language, 'notifications'),
      },
    });
  },
};

export const notificationPushJob: QueuedJob<{ notificationId: string }> = {
  name: 'send_notification_push',
  async run({ database, pushSender }, { notificationId }) {
    const notification = await findDeliverableNotification(database, notificationId);
    if (!notification || !hasSchoolAccess(notification.school, notification.user.role)) return;
    const { title, body } = formatNotification(notification, notification.user.language);
    await pushSender?.send(notification.user.id, title, body, notification.refId);
  },
};
