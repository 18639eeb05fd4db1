import {MAX_FIXED_TEXT_SCALE} from '../theme/typography';
import {AppText, Caption} from './AppText';

export function HeaderTitles({title, subtitle}) {
  return (
    <>
      {title && (
        <AppText role="heading" variant="heading" maxScale={MAX_FIXED_TEXT_SCALE}>
          {title}
        </AppText>
      )}
      {subtitle && <Caption maxScale={MAX_FIXED_TEXT_SCALE}>{subtitle}</Caption>}
    </>
  );
}
