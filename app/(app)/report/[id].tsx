export { PastReportScreen as default } from '@/components/reports/PastReportScreen';
