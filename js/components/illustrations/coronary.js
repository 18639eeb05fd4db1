import {Circle, Ellipse, Path, Rect} from 'react-native-svg';
import {VIEW_BOX_WIDTH} from './geometry';
import {PALETTE} from './palette';
import {Background, Dots} from './shapes';

const FAT_FILL = PALETTE.gray800;
const LUMEN_FILL = PALETTE.gray200;
const PLAQUE_FILL = PALETTE.gray500;

const LUMEN_TOP_Y = 18;
const LUMEN_DIAMETER = 24;
const LUMEN_BOTTOM_Y = LUMEN_TOP_Y + LUMEN_DIAMETER;
const WALL_THICKNESS = 2;
const CALCIFICATION_POINTS = [
  [32, 21.5],
  [40.5, 24.5],
  [48, 21],
];

function ArteryWall() {
  return (
    <>
      <Background fill={FAT_FILL} />
      <Rect
        y={LUMEN_TOP_Y - WALL_THICKNESS}
        width={VIEW_BOX_WIDTH}
        height={LUMEN_DIAMETER + 2 * WALL_THICKNESS}
        fill={PLAQUE_FILL}
      />
    </>
  );
}

/** Long-axis view in which an eccentric plaque reduces the luminal diameter by exactly `stenosisPercent`. */
function Artery({stenosisPercent, children}) {
  const plaqueApexY = LUMEN_TOP_Y + (LUMEN_DIAMETER * stenosisPercent) / 100;
  const plaqueSurface = `C24 ${LUMEN_TOP_Y} 24 ${plaqueApexY} 40 ${plaqueApexY}S56 ${LUMEN_TOP_Y} 68 ${LUMEN_TOP_Y}`;
  return (
    <>
      <ArteryWall />
      <Path d={`M0 ${LUMEN_TOP_Y}H12${plaqueSurface}H${VIEW_BOX_WIDTH}V${LUMEN_BOTTOM_Y}H0Z`} fill={LUMEN_FILL} />
      {children}
    </>
  );
}

export const CORONARY_ILLUSTRATIONS = {
  coronaryNormal: {
    description: 'CT angiogram of a coronary artery with an even, bright lumen and no plaque.',
    Drawing: () => <Artery stenosisPercent={0} />,
  },
  coronaryMinimalStenosis: {
    description: 'CT angiogram of plaque that narrows a coronary lumen by less than 25%.',
    Drawing: () => <Artery stenosisPercent={15} />,
  },
  coronaryMildStenosis: {
    description: 'CT angiogram of plaque that narrows a coronary lumen by 25 to 49%.',
    Drawing: () => <Artery stenosisPercent={37} />,
  },
  coronaryModerateStenosis: {
    description: 'CT angiogram of plaque that narrows a coronary lumen by 50 to 69%.',
    Drawing: () => <Artery stenosisPercent={60} />,
  },
  coronarySevereStenosis: {
    description: 'CT angiogram of plaque that narrows a coronary lumen by 70 to 99%.',
    Drawing: () => <Artery stenosisPercent={85} />,
  },
  coronaryOcclusion: {
    description: 'CT angiogram of a coronary artery whose bright lumen ends at a complete blockage.',
    Drawing: () => (
      <>
        <ArteryWall />
        <Path
          d={`M0 ${LUMEN_TOP_Y}H12C36 ${LUMEN_TOP_Y} 36 ${LUMEN_BOTTOM_Y} 12 ${LUMEN_BOTTOM_Y}H0Z`}
          fill={LUMEN_FILL}
        />
      </>
    ),
  },
  coronaryPositiveRemodeling: {
    description: 'CT angiogram of plaque that bulges outward, making the artery wider than on either side.',
    Drawing: () => (
      <Artery stenosisPercent={15}>
        <Path d="M12 17V16C24 16 25 5 40 5S56 16 68 16V17Z" fill={PLAQUE_FILL} />
        <Path d="M21 16H60" stroke={PALETTE.gray200} strokeWidth={0.8} strokeDasharray="2 2" />
      </Artery>
    ),
  },
  coronaryLowAttenuation: {
    description: 'CT angiogram of a non-calcified coronary plaque with a dark, low-attenuation center.',
    Drawing: () => (
      <Artery stenosisPercent={48}>
        <Ellipse
          cx={40}
          cy={22.3}
          rx={10}
          ry={3.8}
          fill={PALETTE.gray800}
          stroke={PALETTE.gray800}
          strokeWidth={2}
          strokeOpacity={0.4}
        />
      </Artery>
    ),
  },
  coronarySpottyCalcification: {
    description: 'CT angiogram of a coronary plaque that contains small bright spots of calcium.',
    Drawing: () => (
      <Artery stenosisPercent={48}>
        <Dots points={CALCIFICATION_POINTS} diameter={4} color={PALETTE.white} />
      </Artery>
    ),
  },
  coronaryNapkinRing: {
    description: 'Cross-section of a coronary plaque with a dark core that touches the lumen and a brighter outer rim.',
    Drawing: () => (
      <>
        <Background fill={FAT_FILL} />
        <Circle cx={40} cy={30} r={20} fill={PALETTE.gray700} stroke={PALETTE.gray400} strokeWidth={4.5} />
        <Ellipse cx={40} cy={40.5} rx={13} ry={10} fill={LUMEN_FILL} />
      </>
    ),
  },
};
