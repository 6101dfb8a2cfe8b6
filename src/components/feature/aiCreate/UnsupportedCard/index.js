import {useNavigation} from '@react-navigation/native';
import {BRAND_PALETTE_COLORS} from '../../../../constants/palettes';
import {ROUTES} from '../../../../constants/routes';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import PreviewCard from '../PreviewCard';
import styles from './style';

const UnsupportedCard = () => {
  const navigation = useNavigation();
  return (
    <PreviewCard colors={BRAND_PALETTE_COLORS} motion="static" isDimmed>
      <AppText variant="heading">AI Create is unavailable</AppText>
      <AppText>
        This phone doesn't have the built-in AI it needs. Beat Sync and the
        ready-made scenes work without it.
      </AppText>
      <Button
        variant="secondary"
        icon="view-grid"
        label="Browse scenes"
        onPress={() => navigation.popTo(ROUTES.tabs, {screen: ROUTES.scenes})}
        style={styles.button}
      />
    </PreviewCard>
  );
};

export default UnsupportedCard;
