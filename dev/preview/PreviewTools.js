import {useWindowDimensions} from 'react-native';
import ControlPanel from './ControlPanel';
import RoomView from './RoomView';

// Matches the media query in preview.css.
const MIN_WINDOW_WIDTH = 900;

const PreviewTools = ({services}) => {
  const {width} = useWindowDimensions();
  if (width < MIN_WINDOW_WIDTH) {
    return null;
  }
  return (
    <>
      <RoomView lights={services.lights} />
      <ControlPanel services={services} />
    </>
  );
};

export default PreviewTools;
