import {Platform} from 'react-native';
import notifee, {
  AndroidImportance,
  type Notification,
} from 'react-native-notify-kit';
import {
  formatAppUrl,
  type LinkTarget,
  migrateNotificationTarget,
  parseLink,
} from '../../../../domain/links';
import type {Locale} from '../../../../domain/localization/locale';
import type {NotificationCategory} from '../../../../domain/schemas/user';
import {colors} from '../../../constants/theme';

type ChannelId = NotificationCategory | 'ongoing-ride';

interface NotificationContent {
  id: string;
  title: string;
  body: string;
  target: LinkTarget;
}

/** Creates the Android channel and returns a notification that opens `target`. */
export async function prepareNotification(
  {t}: Locale,
  channelId: ChannelId,
  {id, title, body, target}: NotificationContent,
): Promise<Notification> {
  const isSilent = channelId === 'ongoing-ride';
  const soundOptions = isSilent ? {} : {sound: 'default'};
  await notifee.createChannel({
    id: channelId,
    name: t(`common.notificationChannel.${channelId}`),
    // Below DEFAULT, Android may hide a notification from the lock screen.
    importance: isSilent ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    vibration: !isSilent,
    ...soundOptions,
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: {url: formatAppUrl(target)},
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: colors.background,
      pressAction: {id: 'default', launchActivity: 'default'},
    },
    ios: soundOptions,
  };
}

export function getNotificationUrl({data}: Notification): string | null {
  const target = typeof data?.url === 'string' ? parseLink(data.url) : null;
  return target && formatAppUrl(migrateNotificationTarget(target));
}

/** On Android the library parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
