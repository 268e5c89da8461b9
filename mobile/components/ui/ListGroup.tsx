import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

type ListGroupProps = { title?: string; children: ReactNode };

/** A card of rows with a divider between each two. */
export function ListGroup({ title, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" variant="label" color="textMuted" className="px-1 pt-2">
          {title}
        </Text>
      ) : null}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider className="mx-4" />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}
