import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../../../constants/routes';
import ListRow from '../../../common/ListRow';

/** Replaces a control that needs a light, and opens the Light Picker. */
const ChooseLightsRow = ({title, subtitle}) => {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="lightbulb-off-outline"
      title={title}
      subtitle={subtitle}
      aria-label={`${title}. ${subtitle}`}
      onPress={() => navigation.navigate(ROUTES.lightPicker)}
    />
  );
};

export default ChooseLightsRow;
