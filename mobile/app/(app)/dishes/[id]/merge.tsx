import type { ReactElement } from 'react';

import { DishRoute } from '@/components/dishes/DishRoute';
import { MergeDishesScreen } from '@/components/dishes/MergeDishesScreen';

export default function MergeDishesRoute(): ReactElement {
  return <DishRoute screen={MergeDishesScreen} />;
}
