import {useController} from 'react-hook-form';
import {INTENSITY} from '../../../../constants/limits';
import SliderRow from '../../../common/SliderRow';
import SpeedSlider from '../../scene/SpeedSlider';

export const IntensityField = ({control}) => {
  const {field} = useController({control, name: 'intensity'});
  return (
    <SliderRow
      isInline
      label="Intensity"
      range={INTENSITY}
      value={field.value}
      onChange={field.onChange}
    />
  );
};

export const SpeedField = ({control}) => {
  const {field} = useController({control, name: 'speed'});
  return <SpeedSlider isInline speed={field.value} onChange={field.onChange} />;
};
