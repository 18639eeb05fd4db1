import {memo} from 'react';
import {ScrollBody} from '../../components/ScrollBody';
import {StaleEntitlementBanner} from '../../components/StaleEntitlementBanner';
import {ROUTES} from '../../navigation/routes';
import {HomeLinks} from './HomeLinks';
import {SearchResults} from './SearchResults';
import {SystemGrid} from './SystemGrid';

/** Shows the matches of `query`, or the system cards while `query` is blank. */
export const HomeBody = memo(function Body({navigation, systems, query, onChangeQuery}) {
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
    <ScrollBody key={isSearching}>
      {isSearching ? (
        <SearchResults systems={systems} query={query} onOpen={openResult} onClear={() => onChangeQuery('')} />
      ) : (
        <>
          <StaleEntitlementBanner />
          <SystemGrid systems={systems} onOpen={openSystem} />
          <HomeLinks navigation={navigation} />
        </>
      )}
    </ScrollBody>
  );
});
