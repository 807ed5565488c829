import mitt from 'mitt';
import type { Notifications } from '@/services/notify/types';
import type { PushGateway, PushMessage } from '@/services/pushGateway';

/** Logs each send and, given a device's notifications, shows it there. No other phone is reached. */
export function createLocalPushGateway(device?: Notifications): PushGateway {
  const inbox = mitt<{ message: PushMessage }>();
  return {
    register: async () => ((await device?.permission()) === 'granted' ? 'local' : null),
    async send(userIds, title, body) {
      console.info(`Push to ${userIds.join(', ')}: ${title}. ${body}`);
      await device?.show({ id: 'push', title, body });
      inbox.emit('message', { title, body });
    },
    onReceive(handler) {
      inbox.on('message', handler);
      return () => inbox.off('message', handler);
    },
  };
}
