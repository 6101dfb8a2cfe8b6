import {View} from 'react-native';
import {version} from '../../../package.json';
import AppText from '../../components/common/AppText';
import ListRow from '../../components/common/ListRow';
import Logo from '../../components/common/Logo';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SectionHeader from '../../components/common/SectionHeader';
import ContactRow from '../../components/feature/support/ContactRow';
import ShareDiagnosticsRow from '../../components/feature/support/ShareDiagnosticsRow';
import {HOME_PLATFORM_TEXT} from '../../constants/homePlatform';
import {PRIVACY_POLICY_SECTIONS} from '../../constants/privacyPolicy';
import {ROUTES} from '../../constants/routes';
import {filterByPlatform} from '../../utils/platform';
import styles from './About.style';

const describeSentData = () =>
  filterByPlatform(PRIVACY_POLICY_SECTIONS)
    .flatMap(section => section.sentDataSummary ?? [])
    .join(' ');

const AboutScreen = ({navigation}) => (
  <Screen header={<ScreenHeader title="About" hasBackButton />}>
    <View style={styles.appSummary}>
      <Logo size={64} />
      <AppText variant="title">Emberbeat</AppText>
      <AppText>Smart Light Sync</AppText>
      <AppText variant="caption">Version {version}</AppText>
    </View>
    <SectionHeader title="Your privacy" />
    <RowGroup>
      <ListRow
        icon="microphone"
        title="Sound is never recorded"
        subtitle="We only listen for the beat. Nothing is saved or sent."
      />
      <ListRow
        icon="cellphone-lock"
        title="No account, no adverts"
        subtitle={`Moods and scenes stay on this phone. We reach your lights only through ${HOME_PLATFORM_TEXT.appName}.`}
      />
      <ListRow
        icon="receipt-text-check"
        title="What leaves your phone"
        subtitle={describeSentData()}
      />
      <ListRow
        icon="shield-lock"
        title="Privacy policy"
        onPress={() => navigation.navigate(ROUTES.privacyPolicy)}
      />
    </RowGroup>
    <SectionHeader title="Good to know" />
    <RowGroup>
      <ListRow
        icon="flash-alert"
        title="Flashing lights"
        subtitle="Your lights flash at most three times a second, but that can still affect people with photosensitive epilepsy."
      />
      <ListRow
        icon="license"
        title="Open-source licences"
        onPress={() => navigation.navigate(ROUTES.licenses)}
      />
      <ShareDiagnosticsRow />
    </RowGroup>
    <ContactRow />
  </Screen>
);

export default AboutScreen;
