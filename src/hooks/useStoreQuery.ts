export { useStorePages, useStoreQuery } from '@/context/storeQueries';
