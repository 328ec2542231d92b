import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import i18next from 'i18next';
import { openWhenReady } from '../../navigation/incoming-links';
import type { Notice } from '../../utils/notice-plan';

export const noticeSupport = { available: true, whileClosed: true };

export const askToNotify = async () =>
  (await notifee.requestPermission()).authorizationStatus >= AuthorizationStatus.AUTHORIZED;

async function replaceAll(notices: readonly Notice[]) {
  await notifee.cancelTriggerNotifications();
  const coming = notices.filter(notice => notice.at > Date.now() + 5000);
  if (coming.length === 0) return;
  const channelId = await notifee.createChannel({
    id: 'deadlines',
    name: i18next.t('overview:notices.title'),
  });
  for (const { id, title, body, link, at } of coming) {
    const android = {
      channelId,
      smallIcon: 'ic_notice',
      visibility: AndroidVisibility.PRIVATE,
      pressAction: { id: 'default' },
    };
    await notifee.createTriggerNotification(
      { id, title, body, data: { link }, android },
      { type: TriggerType.TIMESTAMP, timestamp: at },
    );
  }
}

let lastChange = Promise.resolve();

/** Puts these in place of all that were scheduled. Changes take turns; one that fails is made good by the next. */
export const scheduleNotices = (notices: readonly Notice[]) =>
  (lastChange = lastChange.then(() => replaceAll(notices)).catch(() => {}));

export async function clearNotices() {
  await scheduleNotices([]);
  await notifee.cancelDisplayedNotifications();
}

function open(notice?: Notification) {
  if (typeof notice?.data?.link === 'string') openWhenReady(notice.data.link);
}

/** Makes a pressed notice open its screen, also when the press starts the app. */
export function followNotices() {
  const onEvent = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) open(detail.notification);
  };
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  void notifee.getInitialNotification().then(initial => open(initial?.notification));
}
