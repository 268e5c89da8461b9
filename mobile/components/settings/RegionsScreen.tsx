import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListGroup, ListRow, Screen, Text } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useIsOnline } from '@/lib/sync/hooks';

import { AddRegionsSheet } from './AddRegionsSheet';
import { ConnectionRequiredNotice } from './ConnectionRequiredNotice';
import { EditRegionSheet } from './EditRegionSheet';

export function RegionsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { regions } = useMembership().store;
  const isOnline = useIsOnline();
  const [isAdding, setIsAdding] = useState(false);
  const [editedRegion, setEditedRegion] = useState<string | null>(null);

  return (
    <Screen
      title={t('regions.title')}
      footer={<Button icon={Plus} label={t('regions.add')} disabled={!isOnline} onPress={() => setIsAdding(true)} />}
    >
      <ConnectionRequiredNotice />
      {regions.length === 0 ? (
        <EmptyState icon={MapPin} tone="info" title={t('regions.empty')} message={t('auth:regions.hint')} />
      ) : (
        <>
          <Text color="textMuted" className="px-1">
            {t('auth:regions.hint')}
          </Text>
          <ListGroup>
            {regions.map((region) => (
              <ListRow
                key={region}
                icon={MapPin}
                tone="info"
                label={region}
                disabled={!isOnline}
                onPress={() => setEditedRegion(region)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {isAdding && <AddRegionsSheet onClose={() => setIsAdding(false)} />}
      {editedRegion !== null && <EditRegionSheet region={editedRegion} onClose={() => setEditedRegion(null)} />}
    </Screen>
  );
}
