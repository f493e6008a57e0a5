import { targetOf } from '@molaro/client/notifications/linkTarget';
import type { NotificationLink } from '@molaro/core/api/notifications';
import { paths } from '../routes/paths';

export function pathOfNotification(link: NotificationLink): string {
  const target = targetOf(link);
  switch (target?.opens) {
    case 'conversation':
      return paths.conversation(target.conversationId);
    case 'appointment':
      return paths.appointment(target.appointmentId);
    default:
      return paths.notifications;
  }
}
