import type { ReactElement } from 'react';

import { DishFormScreen } from '@/components/dishes/DishFormScreen';
import { DishRoute } from '@/components/dishes/DishRoute';

export default function EditDishRoute(): ReactElement {
  return <DishRoute screen={DishFormScreen} />;
}
