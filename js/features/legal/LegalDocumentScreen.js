import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ScrollScreen} from '../../components/ScrollScreen';
import {strings as sharedStrings} from '../../components/strings';
import {TextButton} from '../../components/TextButton';
import {useOpenLink} from '../../components/useOpenLink';
import {LEGAL_DOCUMENTS} from './legalDocuments';
import {strings} from './strings';

/** Route params: `documentId`, a key of LEGAL_DOCUMENTS. */
export function LegalDocumentScreen({navigation, route}) {
  const {documentId} = route.params;
  const {sections, url} = LEGAL_DOCUMENTS[documentId];
  const openLink = useOpenLink();
  return (
    <ScrollScreen title={sharedStrings[documentId]} onBack={navigation.goBack}>
      {sections.map(({heading, body}) => (
        <Card key={heading}>
          <AppText role="heading" aria-level={2} weight="semibold">
            {heading}
          </AppText>
          <AppText color="onSurfaceVariant">{body}</AppText>
        </Card>
      ))}
      {url ? (
        <TextButton role="link" label={strings.viewOnline} icon="open-in-new" onPress={() => openLink(url)} />
      ) : null}
    </ScrollScreen>
  );
}
