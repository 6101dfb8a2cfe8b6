import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import styles from './style';

const MAX_NUMBER_SCALE = 1.4;

/** The numbered steps of `guide`, an entry of SHORTCUT_GUIDES. */
const GuideSheet = ({guide, onClose}) => (
  <Sheet title={guide.title} description={guide.description} onClose={onClose}>
    {guide.steps.map((step, index) => (
      <View key={step} accessible style={styles.step}>
        <View style={styles.stepNumber}>
          <AppText
            variant="row"
            color="iconTint"
            maxFontSizeMultiplier={MAX_NUMBER_SCALE}>
            {index + 1}
          </AppText>
        </View>
        <AppText color="text" style={styles.stepText}>
          {step}
        </AppText>
      </View>
    ))}
    <Button label="Got it" onPress={onClose} style={styles.button} />
  </Sheet>
);

export default GuideSheet;
