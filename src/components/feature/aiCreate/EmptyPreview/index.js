import {View} from 'react-native';
import AppText from '../../../common/AppText';
import PreviewCard from '../PreviewCard';

const EmptyPreview = () => (
  <PreviewCard motion="static" isDimmed>
    <View>
      <AppText variant="row">Your scene will appear here</AppText>
      <AppText variant="caption">Try it on your lights, then save it.</AppText>
    </View>
  </PreviewCard>
);

export default EmptyPreview;
