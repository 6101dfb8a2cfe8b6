import Gradient from '../Gradient';

// The opaque remainder separates the content from the control below it.
const LOCATIONS = [0, 0.3, 0.6];

/** Fades out scrolling content above a footer or toast. `colors` are three, from clear to opaque. */
const ScrollFade = ({colors, style}) => (
  <Gradient colors={colors} locations={LOCATIONS} style={style} />
);

export default ScrollFade;
