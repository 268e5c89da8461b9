import type { Href } from 'expo-router';

export function getDishRoute(id: string): Href {
  return { pathname: '/dishes/[id]', params: { id } };
}
