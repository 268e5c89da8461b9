import type { DaySnapshot } from '@chanjang/core';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, useIsNarrowScreen } from '@/components/ui';
import { joinDetails } from '@/lib/text/joinDetails';
import { useDepositTasks } from '@/lib/today/useDepositTasks';
import { useNewOrderTasks } from '@/lib/today/useNewOrderTasks';
import { usePrintTasks } from '@/lib/today/usePrintTasks';
import { useRefundTasks } from '@/lib/today/useRefundTasks';
import { useSaleTasks } from '@/lib/today/useSaleTasks';
import { useUnpaidTasks } from '@/lib/today/useUnpaidTasks';

type TaskListProps = { day: DaySnapshot };

/** What needs action, most urgent first. Renders nothing when there is none. */
export function TaskList({ day }: TaskListProps): ReactElement | null {
  const isNarrow = useIsNarrowScreen();
  const tasks = [
    ...useNewOrderTasks(),
    ...usePrintTasks(day.orders),
    ...useRefundTasks(),
    ...useDepositTasks(),
    ...useUnpaidTasks(),
    ...useSaleTasks(day.date),
  ];

  if (tasks.length === 0) return null;
  return (
    <ListGroup>
      {tasks.map(({ key, hint, value, ...rowProps }) => (
        <ListRow
          key={key}
          {...rowProps}
          hint={isNarrow ? joinDetails([value, hint]) : hint}
          value={isNarrow ? undefined : value}
        />
      ))}
    </ListGroup>
  );
}
