import { LIMITS, type Menu } from '@chanjang/core';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionLink } from '@/components/ui';

import { BundleSheet } from './BundleSheet';

type AddBundleLinkProps = { menu: Menu };

export function AddBundleLink({ menu }: AddBundleLinkProps): ReactElement {
  const { t } = useTranslation('pricing');
  const [isAdding, setIsAdding] = useState(false);
  const { items, bundles } = menu;
  const hasUnbundledItems = bundles.flatMap((bundle) => bundle.menuItemIds).length < items.length;

  return (
    <>
      {hasUnbundledItems && bundles.length < LIMITS.bundlesPerMenu && (
        <ActionLink
          className="mt-1 self-center"
          action={{ label: t('bundle.add'), icon: Plus, onPress: () => setIsAdding(true) }}
        />
      )}
      {isAdding && <BundleSheet menu={menu} onClose={() => setIsAdding(false)} />}
    </>
  );
}
