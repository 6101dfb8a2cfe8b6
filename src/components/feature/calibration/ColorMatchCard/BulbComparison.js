import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Bulb from '../../lights/Bulb';
import styles from './style';

const MAX_REFERENCE_BULB_COUNT = 3;

/** Draws the light under test beside the lights that it is compared with. */
const BulbComparison = ({name, color, referenceColor, referenceCount}) => (
  <View aria-hidden style={styles.comparison}>
    <View style={styles.subject}>
      <Bulb color={color} size={34} cordLength={18} />
      <AppText variant="label" numberOfLines={1} isCentered>
        {name}
      </AppText>
    </View>
    {referenceCount > 0 && (
      <>
        <View style={styles.divider} />
        <View style={styles.references}>
          <View style={styles.referenceBulbs}>
            {Array.from(
              {length: Math.min(referenceCount, MAX_REFERENCE_BULB_COUNT)},
              (_value, index) => (
                <Bulb
                  key={index}
                  color={referenceColor}
                  size={24}
                  cordLength={23}
                />
              ),
            )}
          </View>
          <AppText variant="caption" numberOfLines={1} isCentered>
            {referenceCount === 1 ? 'Other light' : 'Other lights'}
          </AppText>
        </View>
      </>
    )}
  </View>
);

export default BulbComparison;
