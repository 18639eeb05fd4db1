import {useSetSnackbar} from '../../components/SnackbarProvider';
import {Paywall} from './Paywall';
import {strings} from './strings';

/** The Paywall as Settings opens it, to subscribe or change the plan. */
export function PaywallScreen({navigation}) {
  const setSnackbar = useSetSnackbar();

  function handlePurchased(entitlement, requestedProductId) {
    const isDeferred = entitlement.productId !== requestedProductId;
    setSnackbar({
      message: isDeferred ? strings.switchScheduled : strings.planActive(strings.plans[requestedProductId].name),
    });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <Paywall navigation={navigation} onPurchased={handlePurchased} />;
}
