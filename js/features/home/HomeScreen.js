import {useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import appInfo from '../../../app.json';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {useContent} from '../../content/ContentProvider';
import {prepareSearchIndex} from '../../content/search';
import {ROUTES} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';
import {HomeBody} from './HomeBody';
import {strings} from './strings';

export function HomeScreen({navigation}) {
  const {systems} = useContent();
  const [query, setQuery] = useState('');
  // The next keystroke can interrupt the render of the results.
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen>
      <View style={styles.header}>
        <Logo size={32} />
        <AppText role="heading" variant="display" maxScale={1} style={styles.title}>
          {appInfo.displayName}
        </AppText>
        <IconButton icon="cog-outline" label={strings.settings} onPress={() => navigation.navigate(ROUTES.settings)} />
      </View>
      <SearchField
        placeholder={strings.searchPlaceholder}
        query={query}
        onChangeQuery={setQuery}
        onFocus={() => prepareSearchIndex(systems)}
      />
      <HomeBody navigation={navigation} systems={systems} query={deferredQuery} onChangeQuery={setQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: 6,
    paddingVertical: SPACING.sm,
  },
  title: {flex: 1, letterSpacing: -0.5},
});
