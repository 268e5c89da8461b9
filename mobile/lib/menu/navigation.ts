import { router } from 'expo-router';

export function openPastePost(date: string): void {
  router.navigate({ pathname: '/paste-menu', params: { date } });
}
