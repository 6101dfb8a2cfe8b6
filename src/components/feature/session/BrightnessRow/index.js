import {useDispatch, useSelector} from 'react-redux';
import {BRIGHTNESS} from '../../../../constants/limits';
import {selectModeById} from '../../../../stores/selectors/modes';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import {formatPercent} from '../../../../utils/text';
import SliderRow from '../../../common/SliderRow';

const BrightnessRow = ({modeId, isInline}) => {
  const dispatch = useDispatch();
  const value = useSelector(state => selectModeById(state, modeId).brightness);
  return (
    <SliderRow
      isInline={isInline}
      label="Brightness"
      range={BRIGHTNESS}
      step={5}
      value={value}
      formatValue={formatPercent}
      onChange={brightness =>
        dispatch(updateModeSettings({modeId, changes: {brightness}}))
      }
    />
  );
};

export default BrightnessRow;
