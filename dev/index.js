import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../js/App';
import {createFakeBilling} from './fakeBilling';

const fakeBilling = createFakeBilling({delayMs: 500});

function Root() {
  return <App billing={fakeBilling} />;
}

AppRegistry.registerComponent(appName, () => Root);
