import {StyleSheet, View} from 'react-native';
import {Banner} from '../../components/Banner';
import {Spinner} from '../../components/Spinner';
import {strings as sharedStrings} from '../../components/strings';
import {SPACING} from '../../theme/metrics';
import {PlanOption} from './PlanOption';
import {strings} from './strings';

export function PlanList({status, products, selectedProduct, currentProductId, onSelect, onRetry}) {
  if (status === 'loading') {
    return <Spinner label={strings.loadingPrices} />;
  }
  if (status !== 'ready') {
    return (
      <Banner tone="warning" {...strings.productErrors[status]} actionLabel={sharedStrings.retry} onAction={onRetry} />
    );
  }
  return (
    <View role="radiogroup" aria-label={strings.plansLabel} style={styles.plans}>
      {products.map(product => (
        <PlanOption
          key={product.productId}
          product={product}
          isSelected={product === selectedProduct}
          isCurrent={product.productId === currentProductId}
          onPress={() => onSelect(product.productId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: {gap: SPACING.md},
});
