import { ActionCodeOperation, parseActionCodeURL, type ActionCodeURL, type Auth } from 'firebase/auth';
import { Refusal } from '@/lib/refusal';
import { t } from '@/locales';

/** The screen that a link opens, by what it was sent for. */
export const LINK_ROUTES = { signIn: '/sign-in-link', deleteAccount: '/settings' };

function parseLink(text: string): ActionCodeURL | null {
  try {
    const link = parseActionCodeURL(text);
    return link?.operation === ActionCodeOperation.EMAIL_SIGNIN ? link : null;
  } catch {
    // A link that was cut short can end in half a percent escape.
    return null;
  }
}

/** Picks the link out of whatever was pasted with it. */
export function findLink(pasted: string): string {
  const link = pasted.split(/[\s<>"]+/).find(parseLink);
  if (!link) throw new Refusal(t('account.auth.notALink'));
  return link;
}

/** What a route receives when a link opens it. */
export type LinkParams = { apiKey?: string; oobCode?: string };

const linkQuery = (apiKey: string, oobCode: string) =>
  new URLSearchParams({ mode: 'signIn', apiKey, oobCode });

export const linkFromParams = (auth: Auth, { apiKey, oobCode }: LinkParams): string | null =>
  apiKey && oobCode ? `https://${auth.config.authDomain}/__/auth/action?${linkQuery(apiKey, oobCode)}` : null;

/** A phone hands the app Firebase's own address. This gives the route to which a browser would be sent on. */
export function routeForLink(url: string): string | null {
  const link = parseLink(url);
  if (!link) return null;
  const route = Object.values(LINK_ROUTES).find((path) => link.continueUrl?.endsWith(path));
  return `${route ?? LINK_ROUTES.signIn}?${linkQuery(link.apiKey, link.code)}`;
}
