import { formatBundleOffer, formatDateTime, type MenuItem } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Checkbox, Notice, Text } from '@/components/ui';
import { useLocale } from '@/lib/i18n/useLocale';
import { POST_SETTING_NAMES, type PostSettingName, type PostSettings } from '@/lib/menu/postSettings';

type PostExtrasProps = {
  settings: PostSettings;
  selectedNames: PostSettingName[];
  items: Pick<MenuItem, 'id' | 'name'>[];
  unusedLines: string[];
  onChange: (selectedNames: PostSettingName[]) => void;
};

/** Everything in a post that is not an item. */
export function PostExtras({ settings, selectedNames, items, unusedLines, onChange }: PostExtrasProps): ReactElement {
  const { t } = useTranslation('menu');
  const locale = useLocale();
  const values = {
    bundles: settings.bundles?.map((bundle) => formatBundleOffer(bundle, items, locale)).join('\n'),
    cutoffAt: settings.cutoffAt && formatDateTime(settings.cutoffAt, locale),
    notice: settings.notice,
  };

  function setSelected(name: PostSettingName, isSelected: boolean): void {
    onChange(isSelected ? [...selectedNames, name] : selectedNames.filter((selectedName) => selectedName !== name));
  }

  return (
    <>
      {unusedLines.length > 0 && (
        <Notice
          tone="warning"
          title={t('post.unusedLines', { count: unusedLines.length })}
          message={unusedLines.join('\n')}
        />
      )}
      {POST_SETTING_NAMES.filter((name) => values[name]).map((name) => (
        <Card key={name} isPadded={false} className="flex-row items-center pl-1.5">
          <Checkbox
            label={t(`post.setting.${name}`)}
            isLabelHidden
            value={selectedNames.includes(name)}
            onChange={(isSelected) => setSelected(name, isSelected)}
          />
          <View accessible className="flex-1 gap-0.5 py-3 pl-1 pr-4">
            <Text variant="label" color="textMuted">
              {t(`post.setting.${name}`)}
            </Text>
            <Text>{values[name]}</Text>
          </View>
        </Card>
      ))}
    </>
  );
}
