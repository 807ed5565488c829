export { nearby as sensorLink } from '../simulator';
