import {memo} from 'react';
import {View} from 'react-native';
import RadialFade from '../../../common/RadialFade';
import BulbDisc from '../BulbDisc';
import styles from './style';

const HALO_SIZE_RATIO = 3.4;

/** A static drawing of a lit bulb. With `cordLength`, in points, it hangs from a cord. */
const Bulb = ({color, size, cordLength, haloSize = size * HALO_SIZE_RATIO}) => (
  <View aria-hidden style={styles.container}>
    <RadialFade
      color={color}
      size={haloSize}
      opacity={0.8}
      style={[styles.halo, {bottom: (size - haloSize) / 2}]}
    />
    {cordLength > 0 && (
      <>
        <View style={[styles.cord, {height: cordLength}]} />
        <View style={styles.socket} />
      </>
    )}
    <View>
      <BulbDisc color={color} size={size} />
    </View>
  </View>
);

export default memo(Bulb);
