import {useState} from 'react';
import {View} from 'react-native';
import {SHORTCUT_GUIDES} from '../../../../constants/shortcutGuides';
import AppText from '../../../common/AppText';
import Button from '../../../common/Button';
import IconBadge from '../../../common/IconBadge';
import ListRow from '../../../common/ListRow';
import RowGroup from '../../../common/RowGroup';
import SectionHeader from '../../../common/SectionHeader';
import Sheet from '../../../common/Sheet';
import styles from './style';

const GuideSheet = ({guide, onClose}) => (
  <Sheet title={guide.title} description={guide.description} onClose={onClose}>
    {guide.steps.map((step, index) => (
      <View key={step} style={styles.step}>
        <IconBadge icon={`numeric-${index + 1}`} />
        <AppText color="text" style={styles.stepText}>
          {step}
        </AppText>
      </View>
    ))}
    <Button label="Got it" onPress={onClose} />
  </Sheet>
);

/** This platform's other ways to start a mode, each with its instructions. */
const ShortcutGuides = () => {
  const [openGuide, setOpenGuide] = useState(null);
  return (
    <View style={styles.section}>
      <SectionHeader title="More ways to start" />
      <RowGroup>
        {SHORTCUT_GUIDES.map(guide => (
          <ListRow
            key={guide.title}
            icon={guide.icon}
            title={guide.title}
            subtitle={guide.subtitle}
            onPress={() => setOpenGuide(guide)}
          />
        ))}
      </RowGroup>
      {openGuide && (
        <GuideSheet guide={openGuide} onClose={() => setOpenGuide(null)} />
      )}
    </View>
  );
};

export default ShortcutGuides;
