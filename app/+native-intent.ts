import { routeForLink } from '@/services/auth/emailLinks';

export const redirectSystemPath = ({ path }: { path: string }) => routeForLink(path) ?? path;
