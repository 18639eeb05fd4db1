import {useState} from 'react';
import licenses from '../../../assets/licenses.json';
import {Caption} from '../../components/AppText';
import {BottomSheet} from '../../components/BottomSheet';
import {ListCard} from '../../components/Card';
import {HeaderTitles} from '../../components/HeaderTitles';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {strings} from './strings';

export function LicensesScreen({navigation}) {
  const [openLicense, setOpenLicense] = useState();
  return (
    <ScrollScreen title={strings.licenses} onBack={navigation.goBack}>
      <ListCard>
        {licenses.map(license => (
          <ListRow
            key={license.name}
            title={license.name}
            subtitle={license.licenseId}
            icon="chevron-right"
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </ListCard>
      {openLicense && (
        <BottomSheet
          label={openLicense.name}
          header={<HeaderTitles title={openLicense.name} subtitle={openLicense.licenseId} />}
          onDismiss={() => setOpenLicense(undefined)}>
          <Caption>{openLicense.text}</Caption>
        </BottomSheet>
      )}
    </ScrollScreen>
  );
}
