import {Children} from 'react';
import {View} from 'react-native';
import CardSegment from '../CardSegment';

/** A card with a divider between each pair of children. `isInset` darkens it, for a Sheet. */
const RowGroup = ({isInset, children}) => {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment
          key={row.key}
          index={index}
          count={rows.length}
          isInset={isInset}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
};

export default RowGroup;
