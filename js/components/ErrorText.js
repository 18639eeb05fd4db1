import {AppText} from './AppText';
import {useAnnouncement} from './useAnnouncement';

export function ErrorText({children}) {
  useAnnouncement(children);
  return (
    <AppText variant="caption" color="error">
      {children}
    </AppText>
  );
}
