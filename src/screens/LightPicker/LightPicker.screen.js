import {View} from 'react-native';
import {useSelector} from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SegmentedControl from '../../components/common/SegmentedControl';
import EmptyLightList from '../../components/feature/lights/EmptyLightList';
import LightList, {
  BLINK_HINT,
  SELECTION_HINT,
} from '../../components/feature/lights/LightList';
import LightOrderCard from '../../components/feature/lights/LightOrderCard';
import {BRAND_PALETTE_COLORS} from '../../constants/palettes';
import {useLightBlink} from '../../hooks/useLightBlink';
import {useLightSelection} from '../../hooks/useLightSelection';
import {useStartMode} from '../../hooks/useStartMode';
import {selectLights} from '../../stores/selectors/lights';
import {selectModeById} from '../../stores/selectors/modes';
import {formatCount} from '../../utils/text';
import styles from './LightPicker.style';

const MISSING_LIGHTS_MESSAGE = (
  <>
    <AppText role="alert" variant="row" color="warning" isCentered>
      Can't find the lights you chose
    </AppText>
    <AppText isCentered>Tick others, or go back to your usual lights.</AppText>
  </>
);

const getScopeOptions = mode => [
  {value: false, label: 'My usual lights'},
  {
    value: true,
    label: `Only for ${mode.type === 'beat' ? mode.name : 'this scene'}`,
  },
];

const LightPicker = ({navigation, mode, shouldStart}) => {
  const startMode = useStartMode();
  const lightCount = useSelector(selectLights).length;
  const selection = useLightSelection(mode?.id);
  const blink = useLightBlink();
  const {selectedLights, ownLightIds} = selection;
  const selectedCount = selectedLights.length;

  const startPendingMode = () => {
    navigation.goBack();
    startMode(mode.id);
  };

  const header = (
    <ScreenHeader
      title={mode ? `Lights for ${mode.name}` : 'Lights'}
      subtitle={lightCount > 0 && BLINK_HINT}
      hasBackButton
    />
  );

  if (lightCount === 0) {
    return (
      <Screen header={header}>
        <EmptyLightList />
      </Screen>
    );
  }

  const footer =
    mode && shouldStart ? (
      <Button
        icon="play"
        label={`Start ${mode.name}`}
        disabled={selectedCount === 0}
        onPress={startPendingMode}
      />
    ) : (
      <Button
        label={
          selectedCount > 0
            ? `Use ${formatCount(selectedCount, 'light')}`
            : 'Done'
        }
        onPress={() => navigation.goBack()}
      />
    );

  const areLightsMissing = ownLightIds?.length > 0 && selectedCount === 0;
  const listHeader = (
    <LightOrderCard
      selectedLights={selectedLights}
      colors={mode?.palette.colors ?? BRAND_PALETTE_COLORS}
      blink={blink}
      hasLegend={lightCount > 1}
      emptyContent={
        areLightsMissing ? (
          MISSING_LIGHTS_MESSAGE
        ) : (
          <AppText isCentered>{SELECTION_HINT}</AppText>
        )
      }
    />
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      {mode && (
        <View style={styles.scope}>
          <SegmentedControl
            label="Which lights"
            options={getScopeOptions(mode)}
            value={ownLightIds !== null}
            onChange={selection.setHasOwnLights}
          />
        </View>
      )}
      <LightList selection={selection} blink={blink} header={listHeader} />
    </Screen>
  );
};

/**
 * Edits the lights of `route.params.modeId`, or without it the enabled lights.
 * With `route.params.shouldStart`, its button starts that mode.
 */
const LightPickerScreen = ({navigation, route}) => {
  const {modeId, shouldStart} = route.params ?? {};
  const mode = useSelector(state => selectModeById(state, modeId));
  // A deep link can change `modeId` while the screen is open.
  return (
    <LightPicker
      key={mode?.id}
      navigation={navigation}
      mode={mode}
      shouldStart={shouldStart}
    />
  );
};

export default LightPickerScreen;
