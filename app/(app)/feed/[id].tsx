export { FeedScreen as default } from '@/components/feeding/FeedScreen';
