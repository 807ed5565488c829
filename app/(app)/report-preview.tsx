export { PreviewScreen as default } from '@/components/reports/PreviewScreen';
