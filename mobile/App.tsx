import './global.css';
import '@/lib/i18n/i18n';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/lib/services/ServicesProvider';
import type { Services } from '@/lib/services/types';

const routeContext = require.context('./app');

type AppProps = { services: Services };

export function App({ services }: AppProps): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
