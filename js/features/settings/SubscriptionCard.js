import {useEntitlement} from '../../billing/EntitlementProvider';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {strings as sharedStrings} from '../../components/strings';
import {useSubscriptionActions} from '../../components/useSubscriptionActions';
import {ROUTES} from '../../navigation/routes';
import {describeSubscription} from './describeSubscription';
import {strings} from './strings';

export function SubscriptionCard({navigation}) {
  const {entitlement, hasAccess, readStatus} = useEntitlement();
  const {restorePurchases, isRestoring, openManagePage} = useSubscriptionActions();
  const status = entitlement ? describeSubscription(entitlement) : {title: strings.unknownStatuses[readStatus]};
  return (
    <ListCard>
      <ListRow accessible {...status} titleWeight="semibold" />
      <ListRow
        title={hasAccess ? strings.changePlan : strings.choosePlan}
        icon="chevron-right"
        onPress={() => navigation.navigate(ROUTES.paywall)}
      />
      <ListRow
        title={isRestoring ? sharedStrings.restoring : strings.restorePurchases}
        icon="restore"
        onPress={restorePurchases}
      />
      <ListRow role="link" title={sharedStrings.manageSubscription} icon="open-in-new" onPress={openManagePage} />
    </ListCard>
  );
}
