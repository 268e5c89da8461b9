import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Languages from 'lucide-react-native/icons/languages';
import Printer from 'lucide-react-native/icons/printer';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { ListGroup, ListRow, Switch } from '@/components/ui';
import { LANGUAGE_OPTIONS } from '@/components/settings/languageOptions';
import { useAttentionCount, usePendingMutations } from '@/lib/sync/hooks';
import { usePreferencesStore } from '@/store/preferencesStore';

import { LinkRow } from './LinkRow';

export function DeviceSettings(): ReactElement {
  const { t } = useTranslation('more');
  const { localeOverride, setLocaleOverride, isOrderSoundEnabled, setIsOrderSoundEnabled } = usePreferencesStore();
  const changeCount = usePendingMutations().length + useAttentionCount();

  return (
    <ListGroup title={t('group.device')}>
      <LinkRow name="printer" href="/printer" icon={Printer} tone="neutral" />
      <ListRow
        icon={Volume2}
        tone="neutral"
        label={t('orderSound.label')}
        hint={t('orderSound.hint')}
        trailing={
          <Switch label={t('orderSound.label')} value={isOrderSoundEnabled} onChange={setIsOrderSoundEnabled} />
        }
      />
      <ChoiceRow
        icon={Languages}
        tone="neutral"
        label={t('language.label')}
        options={[{ value: 'device', label: t('language.device') }, ...LANGUAGE_OPTIONS]}
        value={localeOverride ?? 'device'}
        onChange={(value) => setLocaleOverride(value === 'device' ? null : value)}
      />
      <LinkRow
        name="pendingChanges"
        href="/pending-changes"
        icon={CloudUpload}
        tone="neutral"
        badgeCount={changeCount}
      />
    </ListGroup>
  );
}
