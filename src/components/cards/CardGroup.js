import {Children, Fragment} from 'react';
import Divider from '@components/primitives/Divider';
import Card from './Card';

/** A card with a divider between its rows. Long lists use `CardSegment`. */
const CardGroup = ({style, children}) => (
  <Card isPadded={false} style={style}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);
export default CardGroup;
