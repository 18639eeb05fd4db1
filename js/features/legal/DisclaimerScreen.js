import {ScrollScreen} from '../../components/ScrollScreen';
import {DisclaimerText} from './DisclaimerText';
import {strings} from './strings';

export function DisclaimerScreen({navigation}) {
  return (
    <ScrollScreen title={strings.disclaimer.title} onBack={navigation.goBack}>
      <DisclaimerText navigation={navigation} />
    </ScrollScreen>
  );
}
