import {useState} from 'react';
import {useBillingActions, useEntitlement} from '../../billing/EntitlementProvider';
import {getSubscriptionStatus} from '../../billing/entitlementRules';
import {AppText, Caption} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Footer} from '../../components/Footer';
import {Header} from '../../components/Header';
import {IconList} from '../../components/IconList';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {strings as sharedStrings} from '../../components/strings';
import {useTheme} from '../../theme/ThemeProvider';
import {useLayout} from '../../theme/useLayout';
import {PlanList} from './PlanList';
import {PurchaseControls} from './PurchaseControls';
import {strings} from './strings';
import {useProducts} from './useProducts';
import {usePurchase} from './usePurchase';

// Screen heights per unit of text scale. Prices and renewal terms come first where not everything fits.
const MIN_HEIGHT_FOR_FEATURES_FIRST = 780;
const MIN_HEIGHT_FOR_FIXED_FOOTER = 540;

function findNotice({isOnHold, hasFailedRead, isInterruption, retryBillingQueries}) {
  if (isOnHold) {
    return {tone: 'warning', ...strings.paymentProblem};
  }
  if (hasFailedRead) {
    return {tone: 'warning', ...strings.readFailed, actionLabel: sharedStrings.retry, onAction: retryBillingQueries};
  }
  return isInterruption ? strings.interruption : undefined;
}

/** `isInterruption` says that access ended while the screen behind it was open. */
export function Paywall({navigation, isInterruption, onPurchased}) {
  const {entitlement, hasAccess, readStatus} = useEntitlement();
  const {refreshEntitlement} = useBillingActions();
  const {status, products, reloadProducts} = useProducts();
  const scaledHeight = useLayout().height / useTheme().totalScale;
  const [selectedProductId, setSelectedProductId] = useState();
  const currentProductId = hasAccess ? entitlement.productId : undefined;
  const product =
    products.find(({productId}) => productId === selectedProductId) ??
    products.find(({productId}) => productId !== currentProductId);
  const purchase = usePurchase(product?.productId, onPurchased);
  const isOnHold = getSubscriptionStatus(entitlement) === 'paymentProblem';

  function retryBillingQueries() {
    reloadProducts();
    refreshEntitlement();
  }

  const notice = findNotice({
    isOnHold,
    hasFailedRead: readStatus === 'failed' && status === 'ready',
    isInterruption,
    retryBillingQueries,
  });
  const showsFeaturesFirst = scaledHeight >= MIN_HEIGHT_FOR_FEATURES_FIRST && !notice;
  const hasFooter = scaledHeight >= MIN_HEIGHT_FOR_FIXED_FOOTER;
  const features = <IconList items={strings.features} />;
  const controls = (
    <PurchaseControls
      navigation={navigation}
      product={product}
      purchase={purchase}
      isSwitch={hasAccess}
      offersManage={isOnHold || (hasAccess && product?.productId === currentProductId)}
    />
  );
  return (
    <Screen header={<Header isModal onBack={navigation.goBack} />} footer={hasFooter && <Footer>{controls}</Footer>}>
      <ScrollBody hasFooter={hasFooter}>
        <AppText role="heading" variant="display">
          {strings.title}
        </AppText>
        {notice && <Banner {...notice} />}
        {showsFeaturesFirst && features}
        {!hasAccess && <Caption>{strings.subscriptionRequired}</Caption>}
        <PlanList
          status={status}
          products={products}
          selectedProduct={product}
          currentProductId={currentProductId}
          onSelect={setSelectedProductId}
          onRetry={retryBillingQueries}
        />
        {!hasFooter && controls}
        {!showsFeaturesFirst && features}
      </ScrollBody>
      {purchase.warning && (
        <ConfirmDialog
          title={strings.billingWarning.title}
          message={purchase.warning}
          confirmLabel={strings.billingWarning.confirmLabel}
          onConfirm={purchase.startPurchase}
          onDismiss={purchase.dismissWarning}
        />
      )}
    </Screen>
  );
}
