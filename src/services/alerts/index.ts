export { acknowledge, openAlerts, readAlerts, type Alert } from './events';
export { limitsInForce, type LimitInForce, type LimitsInForce } from './limits';
export { saveLimits } from './saveLimits';
