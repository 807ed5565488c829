import Constants from 'expo-constants';
import type { ActionCodeSettings, Auth } from 'firebase/auth';

/** Makes an emailed link open this app, through the project's Hosting domain. */
export function linkTarget(auth: Auth, route: string): ActionCodeSettings {
  const { ios, android } = Constants.expoConfig!;
  return {
    url: `https://${auth.config.authDomain}${route}`,
    handleCodeInApp: true,
    iOS: { bundleId: ios!.bundleIdentifier! },
    android: { packageName: android!.package! },
  };
}
