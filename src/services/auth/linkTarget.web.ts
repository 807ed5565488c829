import type { ActionCodeSettings, Auth } from 'firebase/auth';

export const linkTarget = (_auth: Auth, route: string): ActionCodeSettings => ({
  url: `${window.location.origin}${route}`,
  handleCodeInApp: true,
});
