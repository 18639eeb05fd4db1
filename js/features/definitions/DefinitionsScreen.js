import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {DefinitionCard} from '../../components/DefinitionCard';
import {Header} from '../../components/Header';
import {NoMatches} from '../../components/NoMatches';
import {Screen} from '../../components/Screen';
import {useScrollBodyProps} from '../../components/ScrollBody';
import {SearchField} from '../../components/SearchField';
import {SectionTitle} from '../../components/SectionTitle';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useContent} from '../../content/ContentProvider';
import {SPACING} from '../../theme/metrics';
import {buildSearchRows, buildTabRows} from './buildRows';
import {CategoryEntryCard} from './CategoryEntryCard';
import {EditionScope} from './EditionScope';
import {strings} from './strings';

function renderRow({item: {heading, note, edition, entry}}) {
  if (heading) {
    return <SectionTitle>{heading}</SectionTitle>;
  }
  if (note) {
    return <Banner detail={note} />;
  }
  if (edition) {
    return <EditionScope edition={edition} />;
  }
  return entry.kind === 'term' ? <DefinitionCard definition={entry} /> : <CategoryEntryCard entry={entry} />;
}

/** Route params: `systemId`, and optionally the `editionId` to list first or a `query` to start with. */
export function DefinitionsScreen({navigation, route: {params}}) {
  const system = useContent().systemsById.get(params.systemId);
  const [query, setQuery] = useState(params.query ?? '');
  const [tab, setTab] = useState('categories');
  const isSearching = query.trim() !== '';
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
      <FlatList
        // A new list starts at its top.
        key={`${tab}:${query}`}
        data={isSearching ? buildSearchRows(system, query) : buildTabRows(system, tab, params.editionId)}
        renderItem={renderRow}
        ListEmptyComponent={<NoMatches query={query} hint={strings.noMatchesHint} onClear={() => setQuery('')} />}
        {...useScrollBodyProps()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm},
});
