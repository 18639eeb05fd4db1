import {EmptyState} from './EmptyState';
import {strings} from './strings';

export function NoMatches({query, hint, onClear}) {
  return (
    <EmptyState
      isTopAligned
      icon="magnify"
      title={strings.noMatches(query)}
      body={hint}
      actionLabel={strings.showAll}
      onAction={onClear}
    />
  );
}
