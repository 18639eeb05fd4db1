import {StyleSheet, View} from 'react-native';
import appInfo from '../../../app.json';
import packageInfo from '../../../package.json';
import publisher from '../../../publisher.json';
import {AppText, Caption} from '../../components/AppText';
import {Card, ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {ScrollScreen} from '../../components/ScrollScreen';
import {ROUTES} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';
import {strings} from './strings';

export function AboutScreen({navigation}) {
  const {about} = strings;
  return (
    <ScrollScreen title={about.title} onBack={navigation.goBack}>
      <View style={styles.identity}>
        <Logo size={72} />
        <AppText variant="title" style={styles.name}>
          {appInfo.displayName}
        </AppText>
        <Caption>{about.version(packageInfo.version)}</Caption>
        {publisher.name ? <Caption>{about.publishedBy(publisher.name)}</Caption> : null}
      </View>
      <Card>
        <AppText>{about.description}</AppText>
        <AppText color="onSurfaceVariant">{about.contentOrigin}</AppText>
        <AppText color="onSurfaceVariant">{strings.disclaimer.noEndorsement}</AppText>
      </Card>
      <ListCard>
        <ListRow
          title={strings.licenses}
          subtitle={about.credits}
          icon="chevron-right"
          onPress={() => navigation.navigate(ROUTES.licenses)}
        />
      </ListCard>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: {alignItems: 'center', paddingVertical: SPACING.lg},
  name: {marginTop: SPACING.md},
});
