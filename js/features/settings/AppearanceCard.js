import {View} from 'react-native';
import {AppText, Caption} from '../../components/AppText';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {RiskBadge} from '../../components/RiskBadge';
import {SegmentedControl} from '../../components/SegmentedControl';
import {useSaveSettings} from '../../components/useSaveSettings';
import {TEXT_SCALES} from '../../storage/recordSchemas';
import {useSettings} from '../../storage/SettingsProvider';
import {RADIUS, SPACING} from '../../theme/metrics';
import {createStylesHook} from '../../theme/ThemeProvider';
import {strings} from './strings';

function TextScaleButton({icon, label, textScale}) {
  const saveSettings = useSaveSettings();
  return (
    <IconButton
      icon={icon}
      size={20}
      label={label}
      isFilled
      disabled={!textScale}
      onPress={() => saveSettings({textScale})}
    />
  );
}

export function AppearanceCard() {
  const styles = useStyles();
  const {theme, textScale} = useSettings();
  const saveSettings = useSaveSettings();
  const smallerScale = TEXT_SCALES.filter(scale => scale < textScale).at(-1);
  const largerScale = TEXT_SCALES.find(scale => scale > textScale);
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={strings.theme}
        segments={strings.themes}
        selectedValue={theme}
        onSelect={value => saveSettings({theme: value})}
      />
      <View style={styles.stepper}>
        <AppText style={styles.flexFill}>{strings.textSize}</AppText>
        <TextScaleButton icon="minus" label={strings.smallerText} textScale={smallerScale} />
        {/* A fixed size keeps the buttons under the finger while the scale changes. */}
        <AppText weight="semibold" maxScale={1} style={styles.percentage}>
          {`${Math.round(textScale * 100)}%`}
        </AppText>
        <TextScaleButton icon="plus" label={strings.largerText} textScale={largerScale} />
      </View>
      <View accessible style={styles.preview}>
        <RiskBadge text={strings.preview.badgeText} riskLevel="intermediate" size="large" />
        <View style={styles.flexFill}>
          <AppText variant="heading">{strings.preview.title}</AppText>
          <Caption>{strings.preview.caption}</Caption>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {gap: SPACING.md},
  stepper: {flexDirection: 'row', alignItems: 'center'},
  flexFill: {flex: 1},
  percentage: {width: 60, textAlign: 'center'},
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    borderRadius: RADIUS.card,
    backgroundColor: palette.background,
  },
}));
