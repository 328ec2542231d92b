import { go } from '../../navigation/go';
import type { Notice } from '../../utils/notice-plan';

const SHOWN = 'haler.notices';
const DAY_MS = 24 * 3600 * 1000;

/** With no push service, a browser notifies only while the page is open. Phones' browsers cannot at all. */
export const noticeSupport = {
  available: 'Notification' in window && !matchMedia('(pointer: coarse)').matches,
  whileClosed: false,
};

export const askToNotify = async () => (await Notification.requestPermission()) === 'granted';

let timers: number[] = [];

function showOnce({ id, title, body, link }: Notice) {
  const shown: string[] = JSON.parse(localStorage.getItem(SHOWN) ?? '[]');
  if (shown.includes(id) || Notification.permission !== 'granted') return;
  localStorage.setItem(SHOWN, JSON.stringify([...shown.slice(-100), id]));
  new Notification(title, { body, tag: id }).onclick = () => {
    window.focus();
    go.link(link);
  };
}

export async function scheduleNotices(notices: readonly Notice[]) {
  timers.forEach(clearTimeout);
  timers = notices
    .filter(notice => notice.at - Date.now() < DAY_MS)
    .map(notice => window.setTimeout(() => showOnce(notice), notice.at - Date.now()));
}

export async function clearNotices() {
  await scheduleNotices([]);
  localStorage.removeItem(SHOWN);
}

export function followNotices() {}
