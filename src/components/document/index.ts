export { composeReport, type ComposedReport, type ReportOrder } from './composeReport';
export { pageHtml } from './pageHtml';
