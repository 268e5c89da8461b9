import { getPhotoUrls } from '@chanjang/core';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Photo } from '@/components/photo/Photo';
import { PhotoField } from '@/components/photo/PhotoField';
import { ListRow, Sheet } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';

export function LogoRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { store } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  const { thumbnailUrl } = getPhotoUrls(store.logoPhotoId);

  return (
    <>
      <ListRow
        icon={ImageIcon}
        label={t('logo.label')}
        hint={thumbnailUrl === null ? t('notSet') : undefined}
        trailing={thumbnailUrl !== null && <Photo url={thumbnailUrl} size={36} />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title={t('logo.label')} subtitle={t('logo.hint')} onClose={() => setIsEditing(false)}>
          <PhotoField label={t('logo.label')} path={`/stores/${store.id}/logo`} photoUrl={thumbnailUrl} />
        </Sheet>
      )}
    </>
  );
}
