import type { FirebaseOptions } from 'firebase/app';

// Expo fills these in at build time, and only where the name is written out in full.
const settings = {
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

export const firebaseOptions: FirebaseOptions = {
  apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
  authDomain: settings.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
  projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
};

export const missingSettings = Object.entries(settings).flatMap(([name, value]) => (value ? [] : [name]));
