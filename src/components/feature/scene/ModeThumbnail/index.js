import {View} from 'react-native';
import Icon from '../../../common/Icon';
import ModeArtwork from '../ModeArtwork';
import styles from './style';

const ModeThumbnail = ({mode, size = 40}) => (
  <View style={[styles.thumbnail, {width: size, height: size}]}>
    {mode.type === 'beat' ? (
      <Icon name={mode.icon} />
    ) : (
      <ModeArtwork mode={mode} />
    )}
  </View>
);

export default ModeThumbnail;
