import {useState} from 'react';
import {View} from 'react-native';
import {SHORTCUT_GUIDES} from '../../../../constants/shortcutGuides';
import ListRow from '../../../common/ListRow';
import RowGroup from '../../../common/RowGroup';
import SectionHeader from '../../../common/SectionHeader';
import GuideSheet from '../GuideSheet';
import styles from './style';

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
