import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {useTheme} from '../../../theme/ThemeProvider';
import {strings} from '../strings';

const SIZE = 164;
const STROKE_WIDTH = 14;
const CENTER = SIZE / 2;
const RING = {cx: CENTER, cy: CENTER, r: (SIZE - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

export function ScoreRing({percentage}) {
  const {palette} = useTheme();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={palette.risk.neutral.fill} />
          {percentage > 0 && (
            <Circle
              {...RING}
              stroke={palette.primary}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * percentage) / 100, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <AppText variant="score">{strings.percentage(percentage)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: SIZE,
    height: SIZE,
    marginTop: 12,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The arc starts at the top.
  ring: {position: 'absolute', transform: [{rotate: '-90deg'}]},
});
