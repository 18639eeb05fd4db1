import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionTitle} from '../../components/SectionTitle';
import {StaleEntitlementBanner} from '../../components/StaleEntitlementBanner';
import {AboutCard} from './AboutCard';
import {AppearanceCard} from './AppearanceCard';
import {DeleteDataCard} from './DeleteDataCard';
import {strings} from './strings';
import {SubscriptionCard} from './SubscriptionCard';

export function SettingsScreen({navigation}) {
  return (
    <ScrollScreen title={strings.title} onBack={navigation.goBack}>
      <SectionTitle>{strings.appearance}</SectionTitle>
      <AppearanceCard />
      <SectionTitle>{strings.subscription}</SectionTitle>
      <StaleEntitlementBanner />
      <SubscriptionCard navigation={navigation} />
      <SectionTitle>{strings.about}</SectionTitle>
      <AboutCard navigation={navigation} />
      <DeleteDataCard />
    </ScrollScreen>
  );
}
