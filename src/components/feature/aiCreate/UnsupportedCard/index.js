import {useNavigation} from '@react-navigation/native';
import {ROUTES} from '../../../../constants/routes';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import PreviewCard from '../PreviewCard';
import styles from './style';

const UnsupportedCard = ({onBuild}) => {
  const navigation = useNavigation();
  return (
    <PreviewCard motion="static" isDimmed>
      <AppText variant="heading">AI Create is unavailable</AppText>
      <AppText>
        This phone doesn't have the built-in AI it needs. You can still build a
        scene of your own.
      </AppText>
      <Button
        variant="tinted"
        icon="palette"
        label="Build it yourself"
        onPress={onBuild}
        style={styles.button}
      />
      <Button
        variant="link"
        label="Browse scenes"
        onPress={() => navigation.popTo(ROUTES.tabs, {screen: ROUTES.scenes})}
        style={styles.link}
      />
    </PreviewCard>
  );
};

export default UnsupportedCard;
