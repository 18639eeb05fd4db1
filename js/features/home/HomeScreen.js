import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import appInfo from '../../../app.json';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SearchField} from '../../components/SearchField';
import {StaleEntitlementBanner} from '../../components/StaleEntitlementBanner';
import {useContent} from '../../content/ContentProvider';
import {prepareSearchIndex} from '../../content/search';
import {ROUTES} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';
import {HomeLinks} from './HomeLinks';
import {SearchResults} from './SearchResults';
import {strings} from './strings';
import {SystemGrid} from './SystemGrid';

export function HomeScreen({navigation}) {
  const {systems} = useContent();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  function openSystem(system) {
    navigation.navigate(ROUTES.categoryCard, {systemId: system.id});
  }

  function openResult({system, entry}) {
    if (entry.kind === 'system') {
      openSystem(system);
    } else {
      navigation.navigate(ROUTES.definitions, {systemId: system.id, query: entry.title});
    }
  }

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
      <ScrollBody key={isSearching}>
        {isSearching ? (
          <SearchResults systems={systems} query={query} onOpen={openResult} onClear={() => setQuery('')} />
        ) : (
          <>
            <StaleEntitlementBanner />
            <SystemGrid systems={systems} onOpen={openSystem} />
            <HomeLinks navigation={navigation} />
          </>
        )}
      </ScrollBody>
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
