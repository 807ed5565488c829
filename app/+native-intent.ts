import { routeForLink } from '@/services/auth/linkAddresses';

export const redirectSystemPath = ({ path }: { path: string }) => routeForLink(path) ?? path;
