import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../components/AppText';
import {IconList} from '../../components/IconList';
import {TextButton} from '../../components/TextButton';
import {ROUTES} from '../../navigation/routes';
import {strings} from './strings';

export function DisclaimerText({navigation}) {
  return (
    <>
      <AppText color="onSurfaceVariant">{strings.disclaimer.introduction}</AppText>
      <IconList items={strings.disclaimer.points} />
      <View>
        <Caption>{strings.disclaimer.noEndorsement}</Caption>
        <TextButton
          label={strings.sources}
          icon="chevron-right"
          onPress={() => navigation.navigate(ROUTES.sources)}
          style={styles.link}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  link: {alignSelf: 'flex-start'},
});
