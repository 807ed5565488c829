import { createLocalPushGateway } from '../localPushGateway';

/** What the functions send through on the emulator. Each push shows in its log. */
export const pushGateway = createLocalPushGateway();
