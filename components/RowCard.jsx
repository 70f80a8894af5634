import { Children, Fragment } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. For an unbounded list, use SectionedList. */
export function RowCard({ children }) {
  return (
    <Card hasPadding={false}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
