import {memo} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '../../components/Banner';
import {DefinitionCard} from '../../components/DefinitionCard';
import {NoMatches} from '../../components/NoMatches';
import {useScrollBodyProps} from '../../components/ScrollBody';
import {SectionTitle} from '../../components/SectionTitle';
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

/** Lists the matches of `query`, or the entries of `tab` while `query` is blank. */
export const DefinitionList = memo(function List({system, editionId, tab, query, onChangeQuery}) {
  return (
    <FlatList
      // A new list starts at its top.
      key={`${tab}:${query}`}
      data={query.trim() === '' ? buildTabRows(system, tab, editionId) : buildSearchRows(system, query)}
      renderItem={renderRow}
      ListEmptyComponent={<NoMatches query={query} hint={strings.noMatchesHint} onClear={() => onChangeQuery('')} />}
      {...useScrollBodyProps()}
    />
  );
});
