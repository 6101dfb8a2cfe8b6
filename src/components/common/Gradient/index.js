import {useServices} from '../../../context/RuntimeContext';
import styles from './style';

const DIRECTIONS = {
  down: {start: {x: 0.5, y: 0}, end: {x: 0.5, y: 1}},
  up: {start: {x: 0.5, y: 1}, end: {x: 0.5, y: 0}},
  right: {start: {x: 0, y: 0.5}, end: {x: 1, y: 0.5}},
  upRight: {start: {x: 0, y: 1}, end: {x: 1, y: 0}},
};

/**
 * A linear gradient that fills its parent, behind later siblings. It takes no
 * children, because LinearGradient lays them out incorrectly on Fabric.
 */
const Gradient = ({colors, locations, direction = 'down', style}) => {
  const {LinearGradient} = useServices();
  return (
    <LinearGradient
      colors={colors}
      locations={locations}
      style={[styles.fill, style]}
      {...DIRECTIONS[direction]}
    />
  );
};

export default Gradient;
