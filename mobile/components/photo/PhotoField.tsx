import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button, IconButton, IconTile, Notice, ProgressBar } from '@/components/ui';
import { useErrorMessage } from '@/lib/api/useErrorMessage';
import { usePhotoChange } from '@/lib/photo/usePhotoChange';
import { useServices } from '@/lib/services/ServicesProvider';
import type { PhotoSource } from '@/lib/services/types';
import { useConfirm } from '@/lib/services/useConfirm';
import { useIsOnline } from '@/lib/sync/hooks';
import { showToast } from '@/lib/toast/showToast';

import { Photo } from './Photo';

type PhotoFieldProps = {
  /** Read by screen readers; not displayed. */
  label: string;
  /** The route that takes the photo with PUT and removes it with DELETE. */
  path: string;
  photoUrl: string | null;
};

const PHOTO_SIZE = 96;

/** Saves each change at once, independently of the form around it. */
export function PhotoField({ label, path, photoUrl }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation(['photo', 'common']);
  const { pickPhoto } = useServices();
  const requestConfirmation = useConfirm();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { setPhoto, progress, error, retryChange } = usePhotoChange(path);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const disabled = !isOnline || progress !== null;
  const buttonProps = { variant: 'secondary', size: 'compact', disabled } as const;

  async function choosePhoto(source: PhotoSource): Promise<void> {
    try {
      const file = await pickPhoto(source);
      setIsCameraDenied(file === 'permissionDenied');
      if (file && file !== 'permissionDenied') setPhoto(file);
    } catch {
      showToast(t('pickFailed'), { tone: 'danger' });
    }
  }

  async function removePhoto(): Promise<void> {
    const confirmation = {
      title: t('removeConfirmation'),
      confirmLabel: t('common:action.delete'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) setPhoto(null);
  }

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        {photoUrl ? (
          <Photo url={photoUrl} size={PHOTO_SIZE} label={label} />
        ) : (
          <IconTile icon={ImageIcon} tone="neutral" size={PHOTO_SIZE} />
        )}
        <View className="flex-1 gap-2">
          <Button {...buttonProps} label={t('camera')} icon={Camera} onPress={() => choosePhoto('camera')} />
          <Button {...buttonProps} label={t('library')} icon={ImageIcon} onPress={() => choosePhoto('library')} />
        </View>
        {photoUrl !== null && <IconButton icon={Trash} label={t('remove')} disabled={disabled} onPress={removePhoto} />}
      </View>
      {progress !== null && <ProgressBar label={t('uploading')} value={progress} max={1} />}
      {error && (
        <Notice
          tone="danger"
          message={getErrorMessage(error)}
          action={{ label: t('common:action.retry'), onPress: retryChange }}
        />
      )}
      {!isOnline && !error && <Notice message={t('connectionRequired')} />}
      {isCameraDenied && (
        <Notice
          tone="warning"
          message={t('cameraDenied')}
          action={{ label: t('common:action.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
    </View>
  );
}
