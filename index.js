import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './js/App';
import NativeBilling from './js/billing/NativeBilling';
import {createStoreBilling} from './js/billing/store/createStoreBilling';
import {trialPurchaseStore} from './js/storage/trialPurchaseStore';

const storeBilling = createStoreBilling({nativeBilling: NativeBilling, trialPurchaseStore});

function Root() {
  return <App billing={storeBilling} />;
}

AppRegistry.registerComponent(appName, () => Root);
