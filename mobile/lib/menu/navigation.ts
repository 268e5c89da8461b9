import { type Href, router } from 'expo-router';

export function getMenuEditorRoute(date: string): Href {
  return { pathname: '/menu', params: { date } };
}

export function openPastePost(date: string): void {
  router.navigate({ pathname: '/paste-menu', params: { date } });
}

export function openChooseDishes(date: string): void {
  router.navigate({ pathname: '/choose-dishes', params: { date } });
}
