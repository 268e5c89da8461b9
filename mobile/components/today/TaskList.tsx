import type { DaySnapshot } from '@chanjang/core';
import type { ReactElement } from 'react';

import { ListGroup, ListRow } from '@/components/ui';
import { useNewOrderTasks } from '@/lib/today/useNewOrderTasks';
import { usePrintTasks } from '@/lib/today/usePrintTasks';
import { useSaleTasks } from '@/lib/today/useSaleTasks';
import { useUnpaidTasks } from '@/lib/today/useUnpaidTasks';

type TaskListProps = { day: DaySnapshot };

/** What needs action, most urgent first. Renders nothing when there is none. */
export function TaskList({ day }: TaskListProps): ReactElement | null {
  const tasks = [...useNewOrderTasks(), ...usePrintTasks(day.orders), ...useUnpaidTasks(), ...useSaleTasks(day.date)];

  if (tasks.length === 0) return null;
  return (
    <ListGroup>
      {tasks.map(({ key, ...rowProps }) => (
        <ListRow key={key} {...rowProps} />
      ))}
    </ListGroup>
  );
}
