import { formatBundle, formatBundleItems, LIMITS, type Bundle, type Menu } from '@chanjang/core';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useLocale } from '@/lib/i18n/useLocale';

import { BundleSheet } from './BundleSheet';

type BundleListProps = { menu: Menu };

/** The bundles of a menu day or a sale. Only the owner adds and edits them. */
export function BundleList({ menu }: BundleListProps): ReactElement | null {
  const { t } = useTranslation('pricing');
  const locale = useLocale();
  const { isOwner } = useMembership();
  const [isAdding, setIsAdding] = useState(false);
  const [editedBundle, setEditedBundle] = useState<Bundle | null>(null);
  const { items, bundles } = menu;
  const hasUnbundledItems = bundles.flatMap((bundle) => bundle.menuItemIds).length < items.length;
  const canAdd = isOwner && hasUnbundledItems && bundles.length < LIMITS.bundlesPerMenu;
  if (bundles.length === 0 && !canAdd) return null;

  return (
    <>
      <ListGroup>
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
        {canAdd && (
          <ListRow
            icon={Plus}
            tone="success"
            label={t('bundle.add')}
            hint={bundles.length === 0 ? t('bundle.example') : undefined}
            onPress={() => setIsAdding(true)}
          />
        )}
      </ListGroup>
      {isAdding && <BundleSheet menu={menu} onClose={() => setIsAdding(false)} />}
      {editedBundle && <BundleSheet menu={menu} bundle={editedBundle} onClose={() => setEditedBundle(null)} />}
    </>
  );
}
