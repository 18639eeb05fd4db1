import {useDeferredValue, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useContent} from '../../content/ContentProvider';
import {SPACING} from '../../theme/metrics';
import {DefinitionList} from './DefinitionList';
import {strings} from './strings';

/** Route params: `systemId`, and optionally the `editionId` to list first or a `query` to start with. */
export function DefinitionsScreen({navigation, route: {params}}) {
  const system = useContent().systemsById.get(params.systemId);
  const [query, setQuery] = useState(params.query ?? '');
  const [tab, setTab] = useState('categories');
  // The next keystroke can interrupt the render of the results.
  const deferredQuery = useDeferredValue(query);
  const isSearching = deferredQuery.trim() !== '';
  const editionText = system.editions.length === 1 ? system.editions[0].shortName : system.scope;
  return (
    <Screen
      header={
        <Header isModal title={strings.title} subtitle={`${system.name} · ${editionText}`} onBack={navigation.goBack} />
      }>
      <SearchField placeholder={strings.searchPlaceholder(system.name)} query={query} onChangeQuery={setQuery} />
      {!isSearching && (
        <View style={styles.tabs}>
          <SegmentedControl label={strings.title} segments={strings.tabs} selectedValue={tab} onSelect={setTab} />
        </View>
      )}
      <DefinitionList
        system={system}
        editionId={params.editionId}
        tab={tab}
        query={deferredQuery}
        onChangeQuery={setQuery}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
});
