import {ScrollView, View} from 'react-native';
import {BUILT_IN_PALETTES} from '../../../../constants/palettes';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Icon from '../../../common/Icon';
import PaletteArtwork from '../../scene/PaletteArtwork';
import styles from './style';

const PaletteTile = ({paletteId, style, children}) => {
  const {colors} = BUILT_IN_PALETTES.find(({id}) => id === paletteId);
  return (
    <View style={[styles.tile, style]}>
      <View style={styles.artwork}>
        <PaletteArtwork colors={colors} />
      </View>
      {children}
    </View>
  );
};

const EmptySceneList = ({onCreate}) => (
  <ScrollView contentContainerStyle={styles.content}>
    <View aria-hidden style={styles.illustration}>
      <PaletteTile paletteId="forest" style={styles.leftTile} />
      <PaletteTile paletteId="neon" style={styles.rightTile} />
      <PaletteTile paletteId="dusk">
        <Icon name="creation" size={46} color="white" />
      </PaletteTile>
    </View>
    <AppText variant="heading" isCentered style={styles.title}>
      Describe a mood to create your first scene
    </AppText>
    <AppText isCentered>Try “calm ocean at dusk”.</AppText>
    <Button
      icon="creation"
      label="Create a scene"
      onPress={onCreate}
      style={styles.button}
    />
  </ScrollView>
);

export default EmptySceneList;
