import { createBluetoothLink } from './bluetooth/link';

export const sensorLink = createBluetoothLink();
