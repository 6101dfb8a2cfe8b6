import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {MIC_GAIN} from '../../../../constants/limits';
import {useEngine} from '../../../../context/RuntimeContext';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {selectCalibration} from '../../../../stores/selectors/settings';
import {updateCalibration} from '../../../../stores/slices/calibration';
import {requestMicrophoneAccess} from '../../../../stores/thunks/permissions';
import AppText from '../../../common/AppText';
import ListRow from '../../../common/ListRow';
import RowGroup from '../../../common/RowGroup';
import SliderRow from '../../../common/SliderRow';
import LevelMeter from '../../session/LevelMeter';
import styles from './style';

const MIC_GAIN_STEP = 0.1;

/** Keeps the microphone open for as long as its screen is focused. */
const MicrophoneMeter = () => {
  const engine = useEngine();
  useFocusEffect(
    useCallback(() => {
      engine.startLevelMeter();
      return engine.stopLevelMeter;
    }, [engine]),
  );

  return (
    <View style={styles.meter}>
      <LevelMeter label="Microphone level" />
      <AppText variant="caption">
        Play music and slide until the bars jump.
      </AppText>
    </View>
  );
};

const MicrophoneGainCard = () => {
  const dispatch = useDispatch();
  const calibration = useSelector(selectCalibration);
  const microphoneStatus = useSelector(selectMicrophoneStatus);

  return (
    <RowGroup>
      <SliderRow
        label="Microphone gain"
        range={MIC_GAIN}
        step={MIC_GAIN_STEP}
        value={calibration.micGain}
        formatValue={micGain => `${micGain.toFixed(1)}×`}
        onChange={micGain => dispatch(updateCalibration({micGain}))}>
        {microphoneStatus === 'granted' && <MicrophoneMeter />}
      </SliderRow>
      {microphoneStatus === 'undetermined' && (
        <ListRow
          icon="microphone"
          title="Allow the microphone"
          subtitle="See how loud your music is"
          onPress={() => dispatch(requestMicrophoneAccess())}
        />
      )}
    </RowGroup>
  );
};

export default MicrophoneGainCard;
