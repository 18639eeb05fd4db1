import {StyleSheet, View} from 'react-native';
import {AppText, Caption} from '../../../components/AppText';
import {MAX_COMPACT_TEXT_SCALE, MAX_FIXED_TEXT_SCALE} from '../../../theme/typography';
import {AnimatedBadge} from './AnimatedBadge';
import {splitBeforeLongCode} from './cardLayout';

/** The badge and texts of a headline, as children of a row. Without `badgeText`, `title` is a prompt. */
export function HeadlineContent({
  badgeText,
  riskLevel,
  context,
  title,
  captionLines,
  notice,
  isDimmed,
  isError,
  isCompact,
}) {
  const maxScale = isCompact || !badgeText ? MAX_COMPACT_TEXT_SCALE : MAX_FIXED_TEXT_SCALE;
  // A long code stays whole only when it is not enlarged.
  const titleMaxScale = badgeText && splitBeforeLongCode(title).length > 1 ? 1 : maxScale;
  const titleProps = isError && !badgeText ? {weight: 'semibold', color: 'error'} : {variant: 'heading'};
  const dimmedProps = isDimmed && {'aria-disabled': true, style: styles.dimmed};
  return (
    <>
      <AnimatedBadge text={badgeText} riskLevel={riskLevel} size={isCompact ? 'medium' : 'large'} {...dimmedProps} />
      <View style={styles.texts}>
        {context && (
          <Caption weight="semibold" color="primary" maxScale={maxScale}>
            {context}
          </Caption>
        )}
        <AppText maxScale={titleMaxScale} {...titleProps} {...dimmedProps}>
          {title}
        </AppText>
        {captionLines.length > 0 && (
          <Caption maxScale={maxScale} {...dimmedProps}>
            {captionLines.join('\n')}
          </Caption>
        )}
        {notice && (
          <Caption weight="semibold" color={isError ? 'error' : 'onSurfaceVariant'} maxScale={maxScale}>
            {notice}
          </Caption>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.5},
  texts: {flex: 1},
});
