export { useReadAhead, useStorePages, useStoreQuery } from '@/context/storeQueries';
