export { acknowledge, openAlerts, readAlerts, readAlertsDuring, type Alert } from './events';
export { limitsInForce, type LimitInForce, type LimitsInForce } from './limits';
export { saveLimits } from './saveLimits';
