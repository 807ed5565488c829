export { NotifyScreen as default } from '@/components/notify/NotifyScreen';
