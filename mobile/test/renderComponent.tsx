import '@/lib/i18n/i18n';

import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { UiProviders } from '@/components/shell/UiProviders';
import { ServicesProvider } from '@/lib/services/ServicesProvider';
import type { Services } from '@/lib/services/types';

import { createTestServices } from './createTestServices';

/** Renders `element` with services, sheets and toasts, and without a router. */
export function renderComponent(element: ReactElement, serviceOverrides: Partial<Services> = {}) {
  const services = createTestServices(serviceOverrides);

  render(element, {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <UiProviders>{children}</UiProviders>
      </ServicesProvider>
    ),
  });
  return { services };
}
