import {useState} from 'react';
import {FlatList} from 'react-native';
import LICENSES from '../../../assets/licenses.json';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import CardSegment from '../../components/common/CardSegment';
import ListRow from '../../components/common/ListRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import Sheet from '../../components/common/Sheet';
import {useScreenContentStyle} from '../../hooks/useScreenContentStyle';
import {filterByPlatform} from '../../utils/platform';

// One text view per paragraph, so that a screen reader can step through them.
const LicenseSheet = ({license, onClose}) => (
  <Sheet
    title={license.name}
    onClose={onClose}
    footer={<Button variant="secondary" label="Done" onPress={onClose} />}>
    {license.text.split(/\n{2,}/).map((paragraph, index) => (
      <AppText key={index} variant="caption" color="secondary">
        {paragraph}
      </AppText>
    ))}
  </Sheet>
);

const LicensesScreen = () => {
  const contentStyle = useScreenContentStyle();
  const [openLicense, setOpenLicense] = useState(null);
  const licenses = filterByPlatform(LICENSES);

  const renderLicense = ({item: license, index}) => (
    <CardSegment index={index} count={licenses.length}>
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
        data={licenses}
        keyExtractor={license => license.name}
        renderItem={renderLicense}
        contentContainerStyle={contentStyle}
      />
      {openLicense && (
        <LicenseSheet
          license={openLicense}
          onClose={() => setOpenLicense(null)}
        />
      )}
    </Screen>
  );
};

export default LicensesScreen;
