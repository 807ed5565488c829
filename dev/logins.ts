/** Accounts on the local emulators. Every demo and test account has this password. */
export const DEMO_PASSWORD = 'pipit-demo';

export const DEMO_PARENT = { email: 'anna@example.com', displayName: 'Anna' };
export const DEMO_CAREGIVER = { email: 'sam@example.com', displayName: 'Sam' };
