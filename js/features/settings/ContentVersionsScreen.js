import {AppText, Caption} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {ListRow} from '../../components/ListRow';
import {ScrollScreen} from '../../components/ScrollScreen';
import {strings as sharedStrings} from '../../components/strings';
import {useContent} from '../../content/ContentProvider';
import {strings} from './strings';

export function ContentVersionsScreen({navigation}) {
  const {systems} = useContent();
  return (
    <ScrollScreen title={strings.contentVersions} onBack={navigation.goBack}>
      <ListCard>
        {systems.map(system => (
          <ListRow
            key={system.id}
            accessible
            title={system.name}
            titleWeight="semibold"
            subtitle={
              system.isAvailable
                ? system.editions.map(edition => edition.shortName).join('\n')
                : sharedStrings.contentUnavailable
            }
            leading={<IconTile organIconId={system.iconId} icon="alert-circle-outline" />}
            trailing={<AppText weight="medium">{system.contentVersion}</AppText>}
          />
        ))}
      </ListCard>
      <Caption>{strings.contentUpdates}</Caption>
    </ScrollScreen>
  );
}
