import { formatBundle, formatBundleItems, type Bundle, type Menu } from '@chanjang/core';
import Boxes from 'lucide-react-native/icons/boxes';
import { useState, type ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useMembership } from '@/lib/auth/hooks';
import { useLocale } from '@/lib/i18n/useLocale';

import { BundleSheet } from './BundleSheet';

type BundleListProps = { menu: Menu };

/** The bundles of a menu day or a sale. Only the owner edits them. */
export function BundleList({ menu }: BundleListProps): ReactElement | null {
  const locale = useLocale();
  const { isOwner } = useMembership();
  const [editedBundle, setEditedBundle] = useState<Bundle | null>(null);
  const { items, bundles } = menu;
  if (bundles.length === 0) return null;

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
      </ListGroup>
      {editedBundle && <BundleSheet menu={menu} bundle={editedBundle} onClose={() => setEditedBundle(null)} />}
    </>
  );
}
