import { router } from 'expo-router';

export function returnToToday(): void {
  router.dismissTo('/');
}
