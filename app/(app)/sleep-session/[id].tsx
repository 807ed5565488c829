export { SleepSessionScreen as default } from '@/components/sleep/SleepSessionScreen';
