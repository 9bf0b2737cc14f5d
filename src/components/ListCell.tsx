import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, radii } from '@/theme';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a rounded group. A virtualized list has no view for the group. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: ListCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        isFirst ? styles.first : styles.separated,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

/** Puts each child in a cell of one rounded group. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  first: { borderTopLeftRadius: radii.list, borderTopRightRadius: radii.list },
  last: {
    borderBottomLeftRadius: radii.list,
    borderBottomRightRadius: radii.list,
  },
}));
