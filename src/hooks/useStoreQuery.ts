export { useStoreQuery } from '@/context/storeQueries';
