import { Children, Fragment } from "react";

import Card from "./Card";
import Divider from "./Divider";

/** A card of rows with dividers between them. */
const RowGroup = ({ children, ...cardProps }) => (
  <Card isFlush {...cardProps}>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider />}
        {row}
      </Fragment>
    ))}
  </Card>
);

export default RowGroup;
