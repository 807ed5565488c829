import type { PushGateway } from '@/services/pushGateway';

/** Pipit has no push vendor, so no phone has a token and none can be woken. A vendor goes here. */
export const pushGateway: PushGateway = {
  register: async () => null,
  send: async () => {},
  onReceive: () => () => {},
};
