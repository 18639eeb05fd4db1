import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Footer} from '../../components/Footer';
import {Logo} from '../../components/Logo';
import {PillButton} from '../../components/PillButton';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {useSaveSettings} from '../../components/useSaveSettings';
import {useStorage} from '../../storage/StorageProvider';
import {SPACING} from '../../theme/metrics';
import {DisclaimerText} from './DisclaimerText';
import {DISCLAIMER_VERSION, strings} from './strings';

/** The disclaimer at first launch. Accepting it makes the navigator replace this screen with Home. */
export function WelcomeScreen({navigation}) {
  const saveSettings = useSaveSettings();
  const {hasUnreadableSettings} = useStorage();

  function acceptDisclaimer() {
    saveSettings({disclaimerAcceptedAt: new Date().toISOString(), disclaimerAcceptedVersion: DISCLAIMER_VERSION});
  }

  return (
    <Screen
      footer={
        <Footer>
          <PillButton label={strings.accept} onPress={acceptDisclaimer} />
        </Footer>
      }>
      <ScrollBody hasFooter style={styles.body}>
        {hasUnreadableSettings && <Banner tone="warning" message={strings.unreadableSettings} />}
        <Logo size={72} />
        <AppText role="heading" variant="display" style={styles.title}>
          {strings.welcomeTitle}
        </AppText>
        <DisclaimerText navigation={navigation} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {paddingHorizontal: SPACING.xl, paddingTop: 40},
  title: {marginTop: SPACING.md, marginBottom: -SPACING.xs},
});
