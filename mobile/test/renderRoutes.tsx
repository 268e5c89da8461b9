import '@/lib/i18n/i18n';

import path from 'node:path';

import { renderAsync } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { routingQueue } from 'expo-router/build/global-state/routingQueue';
import { getMockContext, type MockContextConfig } from 'expo-router/testing-library';

import { ServicesProvider } from '@/lib/services/ServicesProvider';
import type { Services } from '@/lib/services/types';

import { createTestServices } from './createTestServices';

const APP_DIRECTORY = path.join(__dirname, '../app');

type RenderRoutesOptions = { url?: string; services?: Services; routes?: MockContextConfig };

/** Renders the app's routes, or `routes`, on real timers. `renderRouter` forces fake timers, which stall HTTP. */
export async function renderRoutes({
  url = '/',
  services = createTestServices(),
  routes = APP_DIRECTORY,
}: RenderRoutesOptions = {}) {
  // The router's queue is global, so a navigation that the previous test left in it would reach this app.
  routingQueue.run({ current: null });
  await renderAsync(
    <ServicesProvider services={services}>
      <ExpoRoot context={getMockContext(routes)} location={url} />
    </ServicesProvider>,
  );
  return { services };
}
