import { router, useFocusEffect } from 'expo-router';

const goHome = () => router.dismissTo('/');

/** A link that leads nowhere opens Today. */
export default function NotFound() {
  useFocusEffect(goHome);
  return null;
}
