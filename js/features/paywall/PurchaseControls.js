import {StyleSheet, View} from 'react-native';
import {Caption} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {PillButton} from '../../components/PillButton';
import {strings as sharedStrings} from '../../components/strings';
import {TextButton} from '../../components/TextButton';
import {useSubscriptionActions} from '../../components/useSubscriptionActions';
import {ROUTES} from '../../navigation/routes';
import {SPACING} from '../../theme/metrics';
import {strings} from './strings';

const DOCUMENT_IDS = ['termsOfUse', 'privacyPolicy'];

function describeOffer(product, isSwitch) {
  if (!product) {
    return {label: strings.subscribe, terms: strings.renewalTerms};
  }
  const {name, period} = strings.plans[product.productId];
  const terms = strings.priceTerms(product.localizedPrice, period);
  if (isSwitch) {
    return {label: strings.switchTo(name), terms};
  }
  const {trialLengthText} = product;
  return trialLengthText
    ? {label: strings.subscribeWithTrial(trialLengthText), terms: strings.trialTerms(trialLengthText, terms)}
    : {label: strings.subscribe, terms};
}

/** With `offersManage`, Manage subscription takes the place of a second purchase. */
export function PurchaseControls({navigation, product, purchase, isSwitch, offersManage}) {
  const {restorePurchases, isRestoring, openManagePage} = useSubscriptionActions();
  const {label, terms} = describeOffer(product, isSwitch);
  return (
    <View style={styles.controls}>
      {purchase.purchaseError && <Banner {...purchase.purchaseError} />}
      {offersManage ? (
        <PillButton label={sharedStrings.manageSubscription} onPress={openManagePage} />
      ) : (
        <PillButton
          label={purchase.isPurchasing ? strings.waitingForStore : label}
          isBusy={purchase.isPurchasing}
          isDisabled={!product || isRestoring}
          onPress={purchase.requestPurchase}
        />
      )}
      <Caption style={styles.terms}>{terms}</Caption>
      <View style={styles.links}>
        <TextButton
          variant="caption"
          label={isRestoring ? sharedStrings.restoring : strings.restore}
          disabled={isRestoring || purchase.isPurchasing}
          onPress={restorePurchases}
        />
        {DOCUMENT_IDS.map(documentId => (
          <TextButton
            key={documentId}
            variant="caption"
            label={sharedStrings[documentId]}
            onPress={() => navigation.navigate(ROUTES.legalDocument, {documentId})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {gap: SPACING.sm},
  terms: {textAlign: 'center'},
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
    marginVertical: -SPACING.sm,
  },
});
