import {useEntitlement} from '../../billing/EntitlementProvider';
import {ListCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {strings as sharedStrings} from '../../components/strings';
import {useAsyncAction} from '../../components/useAsyncAction';
import {useStoreActions} from '../../components/useStoreActions';
import {ROUTES} from '../../navigation/routes';
import {describeSubscription} from './describeSubscription';
import {strings} from './strings';

export function SubscriptionCard({navigation}) {
  const {entitlement, hasAccess, readStatus} = useEntitlement();
  const {restorePurchases, openManagePage} = useStoreActions();
  const {runAction, isRunning: isRestoring} = useAsyncAction();
  const status =
    !entitlement && readStatus === 'pending' ? {title: strings.checking} : describeSubscription(entitlement);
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
        onPress={() => runAction(restorePurchases)}
      />
      <ListRow role="link" title={sharedStrings.manageSubscription} icon="open-in-new" onPress={openManagePage} />
    </ListCard>
  );
}
