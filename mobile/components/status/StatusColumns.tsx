import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsNarrowScreen } from '@/components/ui';

/** Each width, in dp at the default text size, fits the longest word of the column's header. */
const COLUMNS = [
  { name: 'ordered', width: 53 },
  { name: 'produced', width: 62 },
  { name: 'toProduce', width: 54 },
  { name: 'remaining', width: 62 },
] as const;
const TOTAL_WIDTH = COLUMNS.reduce((sum, column) => sum + column.width, 0);

export type StatusColumn = (typeof COLUMNS)[number]['name'];

type StatusColumnsProps = { children: ReactNode; renderCell: (column: StatusColumn) => ReactNode };

/** The layout of the header and of each row. `children` is the first column; a narrow screen has it above the others. */
export function StatusColumns({ children, renderCell }: StatusColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();

  return (
    <View className={isNarrow ? 'px-3 py-1' : 'flex-row items-center pl-4 pr-2'}>
      <View className={isNarrow ? 'px-1' : 'flex-1'}>{children}</View>
      <View className="flex-row items-center" style={{ width: isNarrow ? '100%' : TOTAL_WIDTH * fontScale }}>
        {COLUMNS.map(({ name, width }) => (
          <View key={name} className="items-center" style={{ flex: width }}>
            {renderCell(name)}
          </View>
        ))}
      </View>
    </View>
  );
}
