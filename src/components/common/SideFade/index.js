import {GRADIENTS} from '../../../constants/theme';
import {useContentFrame} from '../../../hooks/useContentFrame';
import Gradient from '../Gradient';

const LOCATIONS = [0, 0.1, 0.26, 0.74, 0.9, 1];

/** Fades out the sides of full-bleed artwork when the content column is narrower than the window. */
const SideFade = () =>
  useContentFrame().sideInset > 0 && (
    <Gradient
      colors={GRADIENTS.sideFade}
      locations={LOCATIONS}
      direction="right"
    />
  );

export default SideFade;
