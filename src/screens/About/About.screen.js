import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const AboutScreen = () => (
  <Screen header={<ScreenHeader title="About" hasBackButton />} />
);

export default AboutScreen;
