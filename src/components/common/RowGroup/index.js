import {Children} from 'react';
import {View} from 'react-native';
import CardSegment from '../CardSegment';

/** A card with a divider between each pair of children. */
const RowGroup = ({children}) => {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
};

export default RowGroup;
