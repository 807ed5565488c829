export { startMonitor, type Monitor } from './monitor';
export type { Overview } from './overview';
export { displacedBy, pairSensor, unpairSensor, updateSensor } from './pairing';
