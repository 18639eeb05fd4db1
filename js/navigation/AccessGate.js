import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useEntitlement} from '../billing/EntitlementProvider';
import {LoadingScreen} from '../components/LoadingScreen';
import {Paywall} from '../features/paywall/Paywall';
import {strings as paywallStrings} from '../features/paywall/strings';

/**
 * Shows the Paywall in place of `children` while the user has no access, so a purchase continues to the screen that
 * was asked for. A screen that was already open stays mounted behind it and keeps its state.
 */
export function AccessGate({navigation, children}) {
  const {hasAccess, readStatus} = useEntitlement();
  const [hasHadAccess, setHasHadAccess] = useState(hasAccess);
  if (hasAccess && !hasHadAccess) {
    setHasHadAccess(true);
  }
  return (
    <>
      {hasHadAccess && <View style={hasAccess ? styles.visible : styles.hidden}>{children}</View>}
      {!hasAccess && readStatus === 'pending' && (
        <LoadingScreen label={paywallStrings.checkingSubscription} onBack={navigation.goBack} />
      )}
      {!hasAccess && readStatus !== 'pending' && <Paywall navigation={navigation} isInterruption={hasHadAccess} />}
    </>
  );
}

const styles = StyleSheet.create({
  visible: {flex: 1},
  hidden: {display: 'none'},
});
