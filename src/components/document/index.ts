export { composeReport } from './composeReport';
