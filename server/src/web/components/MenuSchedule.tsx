/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import type { MenuView } from '../menuView';
import { usePage } from '../pageContext';
import { Icon } from './Icon';

type MenuScheduleProps = { menu: MenuView };

export function MenuSchedule({ menu }: MenuScheduleProps): ReactNode {
  const { text } = usePage();
  return (
    <>
      {menu.closingTime && (
        <p className="flex items-center gap-1.5 text-label font-bold text-primary-dark">
          <Icon name="clock" size={16} />
          {text.menu.getDeadline(menu.closingTime)}
        </p>
      )}
      {menu.fulfilmentDate && (
        <p className="flex items-center gap-1.5 text-label text-text-muted">
          <Icon name="calendar" size={16} />
          {text.menu.getFulfilmentDate(menu.fulfilmentDate)}
        </p>
      )}
    </>
  );
}
