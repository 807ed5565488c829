import { notifications } from '@/services/notify/notifications';
import { createLocalPushGateway } from '../localPushGateway';

export const pushGateway = createLocalPushGateway(notifications);
