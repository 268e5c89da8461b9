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
        <p className="icon-line font-bold text-primary-dark">
          <Icon name="clock" />
          {text.menu.getDeadline(menu.closingTime)}
        </p>
      )}
      {menu.fulfilmentDate && (
        <p className="icon-line text-text-muted">
          <Icon name="calendar" />
          {text.menu.getFulfilmentDate(menu.fulfilmentDate)}
        </p>
      )}
    </>
  );
}
