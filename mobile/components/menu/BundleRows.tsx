import { formatBundle, formatBundleItems, LIMITS, type Bundle, type Menu } from '@chanjang/core';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useLocale } from '@/lib/i18n/useLocale';

import { BundleSheet } from './BundleSheet';

type BundleRowsProps = { menu: Menu };

/** Rows of a ListGroup: the bundles of `menu`, and one that lets the owner add a bundle. */
export function BundleRows({ menu }: BundleRowsProps): ReactElement {
  const { t } = useTranslation('pricing');
  const locale = useLocale();
  const { isOwner } = useMembership();
  const [isAdding, setIsAdding] = useState(false);
  const [editedBundle, setEditedBundle] = useState<Bundle | null>(null);
  const { items, bundles } = menu;
  const hasUnbundledItems = bundles.flatMap((bundle) => bundle.menuItemIds).length < items.length;

  return (
    <>
      {bundles.map((bundle) => (
        <ListRow
          key={bundle.menuItemIds[0]}
          icon={Boxes}
          tone="success"
          label={formatBundle(bundle, locale)}
          hint={formatBundleItems(bundle, items)}
          onPress={isOwner ? () => setEditedBundle(bundle) : undefined}
        />
      ))}
      {isOwner && hasUnbundledItems && bundles.length < LIMITS.bundlesPerMenu && (
        <ListRow
          icon={Plus}
          tone="success"
          label={t('bundle.add')}
          hint={bundles.length === 0 ? t('bundle.example') : undefined}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && <BundleSheet menu={menu} onClose={() => setIsAdding(false)} />}
      {editedBundle && <BundleSheet menu={menu} bundle={editedBundle} onClose={() => setEditedBundle(null)} />}
    </>
  );
}
