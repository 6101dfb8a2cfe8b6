import {Image} from 'react-native';
import {LOGO_IMAGE} from '../../../constants/artwork';

const Logo = ({size = 30}) => (
  <Image aria-hidden source={LOGO_IMAGE} style={{width: size, height: size}} />
);

export default Logo;
