import {useEntitlement} from '../billing/EntitlementProvider';
import {Banner} from './Banner';
import {strings} from './strings';

export function StaleEntitlementBanner() {
  return useEntitlement().isStale && <Banner tone="warning" message={strings.staleEntitlement} />;
}
