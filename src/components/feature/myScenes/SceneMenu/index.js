import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTES} from '../../../../constants/routes';
import {useSaveScene} from '../../../../hooks/useSaveScene';
import {selectIsSceneSavingLocked} from '../../../../stores/selectors/freeTier';
import {selectModeLights} from '../../../../stores/selectors/lights';
import {selectModeById} from '../../../../stores/selectors/modes';
import {createSceneCopy} from '../../../../stores/thunks/scenes';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import RowGroup from '../../../common/RowGroup';
import Sheet from '../../../common/Sheet';
import Touchable from '../../../common/Touchable';
import {describeLocation} from '../../lights/PlaysInButton/location';
import ModeThumbnail from '../../scene/ModeThumbnail';
import styles from './style';

const MenuItem = ({icon, label, value, isLocked, color, onPress}) => (
  <Touchable
    aria-label={value ? `${label}: ${value}` : label}
    accessibilityHint={isLocked ? 'Needs the unlock' : undefined}
    onPress={onPress}
    style={styles.item}>
    <Icon name={icon} color={color} />
    <AppText variant="row" color={color}>
      {label}
    </AppText>
    <AppText variant="caption" numberOfLines={2} style={styles.value}>
      {value}
    </AppText>
    {isLocked && <Icon name="lock" size={18} color="muted" />}
  </Touchable>
);

/** The actions of a saved `scene`. Each closes the menu. */
const SceneMenu = ({scene, onRename, onDelete, onClose}) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const saveScene = useSaveScene();
  const mode = useSelector(state => selectModeById(state, scene.id));
  const lights = useSelector(state => selectModeLights(state, scene.id));
  const isSavingLocked = useSelector(selectIsSceneSavingLocked);
  // The items still receive presses during the closing animation.
  const isClosingRef = useRef(false);

  const runAction = action => {
    if (!isClosingRef.current) {
      isClosingRef.current = true;
      onClose();
      action(scene);
    }
  };

  const openEditor = () =>
    navigation.navigate(ROUTES.sceneEditor, {scene, shouldGoBack: true});
  const openLightPicker = () =>
    navigation.navigate(ROUTES.lightPicker, {modeId: scene.id});
  const duplicateScene = () => {
    const copy = dispatch(createSceneCopy(scene));
    navigation.setParams({savedSceneId: copy.id});
    saveScene(copy);
  };

  const items = [
    {icon: 'tune-variant', label: 'Edit', action: openEditor},
    {icon: 'pencil', label: 'Rename', action: onRename},
    {
      icon: 'content-copy',
      label: 'Duplicate',
      isLocked: isSavingLocked,
      action: duplicateScene,
    },
    {
      icon: 'sofa',
      label: 'Plays in',
      value: describeLocation(lights),
      action: openLightPicker,
    },
    {icon: 'delete', label: 'Delete', color: 'dangerText', action: onDelete},
  ];

  return (
    <Sheet
      title={scene.name}
      headerIcon={<ModeThumbnail mode={mode} size={52} />}
      onClose={onClose}>
      <RowGroup isInset>
        {items.map(({action, ...itemProps}) => (
          <MenuItem
            key={itemProps.label}
            {...itemProps}
            onPress={() => runAction(action)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default SceneMenu;
