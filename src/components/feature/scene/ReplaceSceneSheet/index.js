import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {FREE_SAVED_SCENE_COUNT} from '../../../../constants/limits';
import {SPACING} from '../../../../constants/theme';
import {useContentFrame} from '../../../../hooks/useContentFrame';
import {selectModes} from '../../../../stores/selectors/modes';
import {replaceScene} from '../../../../stores/thunks/scenes';
import {showToast} from '../../../../utils/toast';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import Carousel from '../../../common/Carousel';
import Icon from '../../../common/Icon';
import Sheet from '../../../common/Sheet';
import Touchable from '../../../common/Touchable';
import ModeArtwork from '../ModeArtwork';
import styles from './style';

/** Saves `scene` at the free limit, in place of a saved scene that the user chooses. */
const ReplaceSceneSheet = ({scene, onReplace, onClose}) => {
  const dispatch = useDispatch();
  const savedModes = useSelector(selectModes).filter(
    mode => mode.type === 'saved',
  );
  const [selectedId, setSelectedId] = useState(null);
  const width =
    (useContentFrame().width - 2 * SPACING.margin - SPACING.small) / 2;

  const confirmReplacement = () => {
    dispatch(replaceScene(selectedId, scene));
    showToast(`“${scene.name}” saved`);
    onReplace?.();
    onClose();
  };

  const renderMode = ({item: mode}) => {
    const isSelected = mode.id === selectedId;
    return (
      <Touchable
        role="radio"
        aria-label={mode.name}
        aria-checked={isSelected}
        onPress={() => setSelectedId(mode.id)}
        style={[styles.option, isSelected && styles.selected, {width}]}>
        <View style={styles.artwork}>
          <ModeArtwork mode={mode} />
        </View>
        <View style={styles.caption}>
          <AppText variant="label" numberOfLines={3} style={styles.name}>
            {mode.name}
          </AppText>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'accent' : 'muted'}
          />
        </View>
      </Touchable>
    );
  };

  return (
    <Sheet
      title="Replace which scene?"
      description={`You can keep ${FREE_SAVED_SCENE_COUNT} scenes for free. The one you choose is deleted to make room for “${scene.name}”.`}
      onClose={onClose}>
      <Carousel role="radiogroup" data={savedModes} renderItem={renderMode} />
      <Button
        variant="danger"
        label="Replace"
        disabled={!selectedId}
        onPress={confirmReplacement}
      />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Sheet>
  );
};

export default ReplaceSceneSheet;
