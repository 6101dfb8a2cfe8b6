import {useMutation} from '@tanstack/react-query';
import {View} from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ContactRow from '../../components/feature/support/ContactRow';
import {PRIVACY_POLICY_SECTIONS} from '../../constants/privacyPolicy';
import {useServices} from '../../context/RuntimeContext';
import {filterByPlatform} from '../../utils/platform';
import {showToast} from '../../utils/toast';
import styles from './PrivacyPolicy.style';

const PrivacyPolicyScreen = () => {
  const {support} = useServices();
  const {mutate: openWebPage} = useMutation({
    mutationKey: ['openPrivacyPolicy'],
    mutationFn: () => support.openUrl(support.privacyPolicyUrl),
    onError: () => showToast(`Couldn't open ${support.privacyPolicyUrl}`),
  });

  return (
    <Screen header={<ScreenHeader title="Privacy policy" hasBackButton />}>
      {filterByPlatform(PRIVACY_POLICY_SECTIONS).map(({title, paragraphs}) => (
        <View key={title} style={styles.section}>
          <AppText variant="section">{title}</AppText>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </View>
      ))}
      <ContactRow />
      {support.privacyPolicyUrl && (
        <Button
          variant="link"
          label="Read this on the web"
          onPress={() => openWebPage()}
        />
      )}
    </Screen>
  );
};

export default PrivacyPolicyScreen;
