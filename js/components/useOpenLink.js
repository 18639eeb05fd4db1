import {Linking} from 'react-native';
import {useSetSnackbar} from './SnackbarProvider';
import {strings} from './strings';

export function useOpenLink() {
  const setSnackbar = useSetSnackbar();
  return url => Linking.openURL(url).catch(() => setSnackbar({message: strings.linkFailed}));
}
