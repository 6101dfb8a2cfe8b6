import {ScrollView, View} from 'react-native';
import {getBuiltInPalette} from '../../../../constants/palettes';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Landscape from '../../scene/Landscape';
import styles from './style';

const LandscapeTile = ({landscape, paletteId, style}) => {
  const {colors} = getBuiltInPalette(paletteId);
  return (
    <View style={[styles.tile, style]}>
      <Landscape landscape={landscape} colors={colors} />
    </View>
  );
};

const EmptySceneList = ({header, onCreate, onBuild}) => (
  <ScrollView contentContainerStyle={styles.content}>
    {header && <View style={styles.header}>{header}</View>}
    <View aria-hidden style={styles.illustration}>
      <LandscapeTile
        landscape="forest"
        paletteId="forest"
        style={styles.leftTile}
      />
      <LandscapeTile
        landscape="mountains"
        paletteId="amber"
        style={styles.rightTile}
      />
      <LandscapeTile landscape="sea" paletteId="neon" />
    </View>
    <AppText variant="heading" isCentered style={styles.title}>
      Describe a mood to create your first scene
    </AppText>
    <AppText isCentered>Try “calm ocean at dusk”.</AppText>
    <View style={styles.buttons}>
      <Button icon="creation" label="Create a scene" onPress={onCreate} />
      <Button
        variant="secondary"
        icon="palette"
        label="Build it yourself"
        onPress={onBuild}
      />
    </View>
  </ScrollView>
);

export default EmptySceneList;
