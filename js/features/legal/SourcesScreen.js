import {Fragment} from 'react';
import {Caption} from '../../components/AppText';
import {ScrollScreen} from '../../components/ScrollScreen';
import {SectionTitle} from '../../components/SectionTitle';
import {SourceCard} from '../../components/SourceCard';
import {useContent} from '../../content/ContentProvider';
import {strings} from './strings';

export function SourcesScreen({navigation}) {
  const systems = useContent().systems.filter(system => system.isAvailable);
  return (
    <ScrollScreen title={strings.sources} onBack={navigation.goBack}>
      {systems.map(system => (
        <Fragment key={system.id}>
          <SectionTitle>{system.name}</SectionTitle>
          {system.editions.map(edition => (
            <SourceCard key={edition.id} edition={edition} />
          ))}
        </Fragment>
      ))}
      <Caption>{strings.disclaimer.noEndorsement}</Caption>
    </ScrollScreen>
  );
}
