import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {ROUTES} from '../../../../constants/routes';
import {MAX_CONTROL_TEXT_SCALE} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import IconBadge from '../../../common/IconBadge';
import Touchable from '../../../common/Touchable';
import styles from './style';

const OPTIONS = [
  {
    label: 'Describe a mood',
    icon: 'creation',
    route: ROUTES.aiCreate,
    isHighlighted: true,
  },
  {label: 'Build it yourself', icon: 'palette', route: ROUTES.sceneEditor},
];

/** The two ways to create a scene, side by side. */
const CreateOptions = () => {
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {OPTIONS.map(({label, icon, route, isHighlighted}) => (
        <Touchable
          key={route}
          aria-label={label}
          onPress={() => navigation.navigate(route)}
          style={[styles.option, isHighlighted && styles.highlighted]}>
          <IconBadge icon={icon} isHighlighted={isHighlighted} />
          <AppText
            variant="row"
            style={styles.label}
            maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

export default CreateOptions;
