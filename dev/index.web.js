import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {AppRegistry} from 'react-native';
import appInfo from '../app.json';
import boldFontUrl from '../assets/fonts/Inter-Bold.ttf';
import mediumFontUrl from '../assets/fonts/Inter-Medium.ttf';
import regularFontUrl from '../assets/fonts/Inter-Regular.ttf';
import semiboldFontUrl from '../assets/fonts/Inter-SemiBold.ttf';
import {App} from '../js/App';
import {FONT_FAMILIES} from '../js/theme/typography';
import {createFakeBilling} from './fakeBilling';

const FAKE_STORE_KEY = 'fakeStore';

const FONT_URLS = {
  [FONT_FAMILIES.regular]: regularFontUrl,
  [FONT_FAMILIES.medium]: mediumFontUrl,
  [FONT_FAMILIES.semibold]: semiboldFontUrl,
  [FONT_FAMILIES.bold]: boldFontUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** The subscription survives a reload until `?billing=` names another starting state. */
function createPreviewBilling() {
  const parameters = new URLSearchParams(window.location.search);
  const savedStore = JSON.parse(localStorage.getItem(FAKE_STORE_KEY));
  const initialState = parameters.get('billing') ?? savedStore?.initialState ?? 'trial';
  const initialSubscription =
    initialState === savedStore?.initialState ? savedStore.subscription : {state: initialState};
  const saveSubscription = subscription =>
    localStorage.setItem(FAKE_STORE_KEY, JSON.stringify({initialState, subscription}));
  saveSubscription(initialSubscription);
  return createFakeBilling({
    ...initialSubscription,
    failure: parameters.get('failure'),
    delayMs: Number(parameters.get('delayMs')),
    onStateChange: saveSubscription,
  });
}

async function loadFont([fontFamily, fontUrl]) {
  document.fonts.add(await new FontFace(fontFamily, `url(${fontUrl})`).load());
}

async function startPreview() {
  await Promise.all(Object.entries(FONT_URLS).map(loadFont));
  AppRegistry.registerComponent(appInfo.name, () => App);
  AppRegistry.runApplication(appInfo.name, {
    initialProps: {billing: createPreviewBilling()},
    rootTag: document.getElementById('root'),
  });
}

startPreview();
