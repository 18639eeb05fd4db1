import packageInfo from '../../../package.json';
import publisher from '../../../publisher.json';
import {AppText} from '../../components/AppText';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {strings as sharedStrings} from '../../components/strings';
import {useOpenLink} from '../../components/useOpenLink';
import {useContent} from '../../content/ContentProvider';
import {ROUTES} from '../../navigation/routes';
import {strings} from './strings';

export function AboutCard({navigation}) {
  const {systems} = useContent();
  const openLink = useOpenLink();
  const links = [
    {title: strings.contentVersions, detail: strings.systemCount(systems.length), route: ROUTES.contentVersions},
    {title: strings.sources, route: ROUTES.sources},
    {title: strings.disclaimer, route: ROUTES.disclaimer},
    {title: sharedStrings.termsOfUse, route: ROUTES.legalDocument, params: {documentId: 'termsOfUse'}},
    {title: sharedStrings.privacyPolicy, route: ROUTES.legalDocument, params: {documentId: 'privacyPolicy'}},
    {title: strings.aboutApp, detail: packageInfo.version, route: ROUTES.about},
  ];
  return (
    <ListCard>
      {links.map(({title, detail, route, params}) => (
        <ListRow
          key={title}
          title={title}
          trailing={detail && <AppText color="onSurfaceVariant">{detail}</AppText>}
          icon="chevron-right"
          onPress={() => navigation.navigate(route, params)}
        />
      ))}
      {publisher.supportEmail ? (
        <ListRow
          role="link"
          title={strings.contactSupport}
          subtitle={publisher.supportEmail}
          icon="email-outline"
          onPress={() => openLink(`mailto:${publisher.supportEmail}`)}
        />
      ) : null}
    </ListCard>
  );
}
