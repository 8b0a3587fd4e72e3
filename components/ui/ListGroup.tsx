import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/hooks/ui/use-theme';

import { Card } from './Card';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  divider: { height: 1, backgroundColor: colors.outline },
}));
