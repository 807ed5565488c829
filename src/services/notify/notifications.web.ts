import mitt from 'mitt';
import type { Destination, Notifications, PhoneNotification } from './types';

const taps = mitt<{ open: Destination }>();
const scheduled = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification>();

// Safari on an iPhone has no notifications outside an installed app.
const browserPermission = () => ('Notification' in window ? Notification.permission : 'denied');

async function show({ id, title, body, destination }: PhoneNotification) {
  if (browserPermission() !== 'granted') return;
  // Replacing by `tag` would be silent.
  shown.get(id)?.close();
  const notification = new Notification(title, { body, requireInteraction: true });
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (destination) taps.emit('open', destination);
  };
  shown.set(id, notification);
}

async function withdraw(id: string) {
  clearTimeout(scheduled.get(id));
  scheduled.delete(id);
  shown.get(id)?.close();
  shown.delete(id);
}

/** A browser holds nothing for a closed page, so here a scheduled notification is only a timer. */
export const notifications: Notifications = {
  async permission() {
    const permission = browserPermission();
    return permission === 'default' ? 'undetermined' : permission;
  },
  async ask() {
    if (browserPermission() === 'default') await Notification.requestPermission();
  },
  show,
  async schedule(notification, at) {
    clearTimeout(scheduled.get(notification.id));
    scheduled.set(
      notification.id,
      setTimeout(() => void show(notification), at - Date.now()),
    );
  },
  withdraw,
  async withdrawAll() {
    await Promise.all([...scheduled.keys(), ...shown.keys()].map(withdraw));
  },
  onOpen(handler) {
    taps.on('open', handler);
    return () => taps.off('open', handler);
  },
};
