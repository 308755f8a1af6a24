import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card whose children are separated by dividers. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <Card style={styles.group}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { padding: 0, overflow: 'hidden' } });
