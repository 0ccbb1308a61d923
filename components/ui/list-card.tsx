import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { CardSegment } from './card-segment';
import { Divider } from './divider';

/** A card of a few rows, with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <CardSegment position="only">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </CardSegment>
  );
}
