import { router } from 'expo-router';

/** `date` is a business date whose DaySnapshot includes the menu day or sale. */
export function openShareLink(menuId: string, date: string): void {
  router.navigate({ pathname: '/share-link', params: { date, menuId } });
}
