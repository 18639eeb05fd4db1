import {IconTile} from '../../../components/IconTile';
import {ListRow} from '../../../components/ListRow';
import {useContent} from '../../../content/ContentProvider';

export function PackRow({pack, onOpen, ...rowProps}) {
  const system = useContent().systemsById.get(pack.systemId);
  return (
    <ListRow
      titleWeight="semibold"
      leading={<IconTile organIconId={system?.iconId} icon="shuffle-variant" />}
      disabled={!pack.isAvailable}
      onPress={() => onOpen(pack)}
      {...rowProps}
    />
  );
}
