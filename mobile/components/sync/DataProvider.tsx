import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ContextType, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { ApiClientContext } from '@/lib/api/useApiClient';
import { DataLayerContext, MemberAccountContext } from '@/lib/auth/contexts';
import { createDataLayer } from '@/lib/auth/createDataLayer';
import { serverClock } from '@/lib/clock/serverClock';
import { SelectedDateContext } from '@/lib/day/SelectedDateContext';
import { getLocale } from '@/lib/i18n/i18n';
import { generateId } from '@/lib/id/generateIds';
import { useServices } from '@/lib/services/ServicesProvider';
import { SyncEngineContext } from '@/lib/sync/contexts';

type DataProviderProps = { children: ReactNode };

/** Owns the data layer, so mounting it again is a restart of the app. */
export function DataProvider({ children }: DataProviderProps): ReactElement {
  const { apiUrl, fetch, secureStorage } = useServices();
  const [dataLayer] = useState(() =>
    createDataLayer({ apiUrl, fetch, secureStorage, storage: AsyncStorage, clock: serverClock, generateId, getLocale }),
  );
  const { apiClient, queryClient, session } = dataLayer;

  useEffect(() => {
    void session.restore();
    return () => void session.close();
  }, [session]);

  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const dateSelection = useMemo<ContextType<typeof SelectedDateContext>>(
    () => [selectedDate, setSelectedDate],
    [selectedDate],
  );

  // Without the shallow comparison, each refetch of an unchanged account would re-render every screen.
  const sessionState = useStore(
    session.store,
    useShallow((state) => state),
  );
  // Screens and sheets can render once more after sign-out, so memberSession keeps the last member's state.
  const [memberSession, setMemberSession] = useState(sessionState);
  if (sessionState.status === 'member' && sessionState !== memberSession) {
    setMemberSession(sessionState);
    if (sessionState.syncEngine !== memberSession.syncEngine) setSelectedDate(null);
  }

  return (
    <DataLayerContext value={dataLayer}>
      <ApiClientContext value={apiClient}>
        <QueryClientProvider client={queryClient}>
          <MemberAccountContext value={memberSession.account}>
            <SyncEngineContext value={memberSession.syncEngine}>
              <SelectedDateContext value={dateSelection}>{children}</SelectedDateContext>
            </SyncEngineContext>
          </MemberAccountContext>
        </QueryClientProvider>
      </ApiClientContext>
    </DataLayerContext>
  );
}
