import { ActionCodeOperation, parseActionCodeURL, type ActionCodeURL } from 'firebase/auth';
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

/** The route that an emailed link is meant for, or null for any other address. */
export function routeForLink(url: string): string | null {
  const link = parseLink(url);
  if (!link) return null;
  // A phone gets Firebase's own address with the route inside it. A browser has been sent on to the route.
  const target = link.continueUrl ?? url.replace(/\?.*/, '');
  return target.endsWith(LINK_ROUTES.deleteAccount) ? LINK_ROUTES.deleteAccount : LINK_ROUTES.signIn;
}
