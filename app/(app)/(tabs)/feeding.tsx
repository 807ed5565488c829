export { FeedingScreen as default } from '@/components/feeding/FeedingScreen';
