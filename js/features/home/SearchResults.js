import {Caption} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {NoMatches} from '../../components/NoMatches';
import {RiskBadge} from '../../components/RiskBadge';
import {strings as sharedStrings} from '../../components/strings';
import {searchSystems} from '../../content/search';
import {strings} from './strings';

const MAX_RESULT_COUNT = 20;

/** Says what the result is, and names the synonym that matched when the row would not otherwise show it. */
function describeResult({system, entry, matchedName}) {
  const parts =
    entry.kind === 'system'
      ? [system.isAvailable ? system.scope : sharedStrings.contentUnavailable]
      : [
          !entry.title.includes(system.name) && system.name,
          entry.kind === 'category' ? entry.label : strings.entryKinds[entry.kind],
        ];
  const isMatchShown = [entry.title, entry.badgeText, entry.numberedName, ...parts].some(
    text => text && text.includes(matchedName),
  );
  return [...parts, !isMatchShown && strings.matches(matchedName)].filter(Boolean).join(' · ');
}

function ResultIcon({system, entry}) {
  return entry.badgeText ? (
    <RiskBadge text={entry.badgeText} riskLevel={entry.riskLevel} size="medium" />
  ) : (
    <IconTile organIconId={entry.kind === 'system' ? system.iconId : undefined} icon="book-open-outline" />
  );
}

export function SearchResults({systems, query, onOpen, onClear}) {
  const results = searchSystems(systems, query);
  if (results.length === 0) {
    return <NoMatches query={query} hint={strings.noMatchesHint} onClear={onClear} />;
  }
  return (
    <>
      <ListCard>
        {results.slice(0, MAX_RESULT_COUNT).map(result => (
          <ListRow
            key={`${result.system.id}:${result.entry.key}`}
            title={result.entry.title}
            titleWeight="semibold"
            subtitle={describeResult(result)}
            leading={<ResultIcon system={result.system} entry={result.entry} />}
            icon="chevron-right"
            disabled={!result.system.isAvailable}
            onPress={() => onOpen(result)}
          />
        ))}
      </ListCard>
      {results.length > MAX_RESULT_COUNT && <Caption>{strings.moreResults(results.length - MAX_RESULT_COUNT)}</Caption>}
    </>
  );
}
