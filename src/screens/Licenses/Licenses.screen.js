import {useState} from 'react';
import {FlatList} from 'react-native';
import LICENSES from '../../../assets/licenses.json';
import AppText from '../../components/common/AppText';
import CardSegment from '../../components/common/CardSegment';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Sheet from '../../components/common/Sheet';
import {SCREEN_CONTENT} from '../../constants/theme';

const LicensesScreen = () => {
  const [openLicense, setOpenLicense] = useState(null);

  const renderLicense = ({item: license, index}) => (
    <CardSegment index={index} count={LICENSES.length}>
      <ListRow
        title={license.name}
        subtitle={license.identifier}
        onPress={() => setOpenLicense(license)}
      />
    </CardSegment>
  );

  return (
    <Screen
      header={<ScreenHeader title="Licences" hasBackButton />}
      isScrollable={false}>
      <FlatList
        data={LICENSES}
        keyExtractor={license => license.name}
        renderItem={renderLicense}
        contentContainerStyle={SCREEN_CONTENT}
      />
      {openLicense && (
        <Sheet title={openLicense.name} onClose={() => setOpenLicense(null)}>
          <AppText variant="caption">{openLicense.text}</AppText>
        </Sheet>
      )}
    </Screen>
  );
};

export default LicensesScreen;
