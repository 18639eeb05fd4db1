import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {createRoundedContour, VIEW_BOX_HEIGHT} from './geometry';
import {PALETTE} from './palette';
import {Background, Stroke} from './shapes';

const ARTERIAL_PHASE_FILL = PALETTE.gray500;
const VENOUS_PHASE_FILL = PALETTE.gray400;
const LIVER_PATH =
  'M4 32C4 14 18 4 38 4C54 4 69 8 76 15C78 19 73 24 67 28C59 33 57 41 50 48C44 54 34 57 24 56C12 55 4 45 4 32Z';

// Observations are drawn around the origin, and SinglePhase or Comparison translates them.
const OBSERVATION = {cx: 0, cy: 0, rx: 14, ry: 14};
const CORE_PATH = createRoundedContour(OBSERVATION, [0.7, 0.56, 0.76, 0.66, 0.54, 0.76, 0.68, 0.56, 0.74, 0.58, 0.72]);

function Liver({fill}) {
  return (
    <>
      <Background fill={PALETTE.gray800} />
      <Path d={LIVER_PATH} fill={fill} />
      <Path d="M57 5Q56 13 58 20Q58 13 59.5 6Z" fill={PALETTE.gray800} />
    </>
  );
}

function SinglePhase({liverFill = ARTERIAL_PHASE_FILL, children}) {
  return (
    <>
      <Liver fill={liverFill} />
      <G transform="translate(31 29) scale(1.1)">{children}</G>
    </>
  );
}

function Comparison({earlierObservation, laterObservation, laterLiverFill = VENOUS_PHASE_FILL}) {
  return (
    <>
      <Background fill={ARTERIAL_PHASE_FILL} />
      <Rect x={40} width={40} height={VIEW_BOX_HEIGHT} fill={laterLiverFill} />
      <G transform="translate(18 30) scale(0.9)">{earlierObservation}</G>
      <G transform="translate(62 30) scale(0.9)">{laterObservation}</G>
      <Stroke d="M40 0V60" color={PALETTE.gray800} width={1.4} />
      <Rect x={34} y={25.5} width={12} height={9} rx={2} fill={PALETTE.gray800} />
      <Stroke d="M36.5 30h7M41 27.5l2.5 2.5-2.5 2.5" color={PALETTE.white} width={1.2} />
    </>
  );
}

function TargetoidObservation({peripheryFill, coreFill}) {
  return (
    <>
      <Ellipse {...OBSERVATION} fill={peripheryFill} />
      <Path d={CORE_PATH} fill={coreFill} stroke={coreFill} strokeWidth={2.4} strokeOpacity={0.4} />
    </>
  );
}

export const LIVER_ILLUSTRATIONS = {
  liverNoAphe: {
    description: 'Arterial phase image of an outlined observation that is no brighter than the liver.',
    Drawing: () => (
      <SinglePhase>
        <Ellipse {...OBSERVATION} fill="none" stroke={PALETTE.gray200} strokeWidth={0.9} strokeDasharray="2 2.4" />
      </SinglePhase>
    ),
  },
  liverNonrimAphe: {
    description: 'Arterial phase image of an observation that is brighter than the liver throughout.',
    Drawing: () => (
      <SinglePhase>
        <Ellipse {...OBSERVATION} fill={PALETTE.gray100} />
      </SinglePhase>
    ),
  },
  liverRimAphe: {
    description: 'Arterial phase image of a liver observation that enhances most at its periphery.',
    Drawing: () => (
      <SinglePhase>
        <TargetoidObservation peripheryFill={PALETTE.gray100} coreFill={PALETTE.gray600} />
      </SinglePhase>
    ),
  },
  liverHypoenhancing: {
    description: 'Arterial phase image of an observation that is darker than the liver.',
    Drawing: () => (
      <SinglePhase>
        <Ellipse {...OBSERVATION} fill={PALETTE.gray700} />
      </SinglePhase>
    ),
  },
  liverPeripheralGlobular: {
    description: 'Arterial phase image of a dark liver observation with separate bright globules along its edge.',
    Drawing: () => (
      <SinglePhase>
        <Ellipse {...OBSERVATION} fill={PALETTE.gray700} />
        <Path
          d="M-2.4-13.8A14 14 0 0 1 7-12.1C8-3-5-4-2.4-13.8ZM12.7-5.9A14 14 0 0 1 13.9 1.2C7 4 5-6 12.7-5.9ZM10.7 9A14 14 0 0 1 2.4 13.8C-2 6 8 2 10.7 9Z"
          fill={PALETTE.gray100}
        />
        <Path
          d="M-5.9 12.7A14 14 0 0 1-13.5 3.6C-6-3 2 7-5.9 12.7ZM-13.5-3.6A14 14 0 0 1-9.9-9.9C-4-7-8-1-13.5-3.6Z"
          fill={PALETTE.gray100}
        />
      </SinglePhase>
    ),
  },
  liverNonperipheralWashout: {
    description: 'Two phases in which an enhancing observation becomes darker than the liver throughout.',
    Drawing: () => (
      <Comparison
        earlierObservation={<Ellipse {...OBSERVATION} fill={PALETTE.gray200} />}
        laterObservation={<Ellipse {...OBSERVATION} fill={PALETTE.gray700} />}
      />
    ),
  },
  liverEnhancingCapsule: {
    description: 'Delayed phase image of a liver observation with a smooth, uniform, sharp bright rim.',
    Drawing: () => (
      <SinglePhase liverFill={VENOUS_PHASE_FILL}>
        <Ellipse {...OBSERVATION} fill={PALETTE.gray500} stroke={PALETTE.white} strokeWidth={1.8} />
      </SinglePhase>
    ),
  },
  liverThresholdGrowth: {
    description: 'Two exams between which a liver mass grows in diameter by more than half.',
    Drawing: () => (
      <Comparison
        laterLiverFill={ARTERIAL_PHASE_FILL}
        earlierObservation={<Circle r={8} fill={PALETTE.gray200} />}
        laterObservation={
          <>
            <Ellipse {...OBSERVATION} fill={PALETTE.gray200} />
            <Circle r={8} fill="none" stroke={PALETTE.gray600} strokeWidth={0.9} strokeDasharray="2 2.2" />
          </>
        }
      />
    ),
  },
  liverPeripheralWashout: {
    description: 'Two phases in which the periphery of an enhancing observation becomes darker than the liver.',
    Drawing: () => (
      <Comparison
        earlierObservation={<Ellipse {...OBSERVATION} fill={PALETTE.gray200} />}
        laterObservation={<TargetoidObservation peripheryFill={PALETTE.gray700} coreFill={PALETTE.gray300} />}
      />
    ),
  },
  liverDelayedCentralEnhancement: {
    description: 'Two phases in which the dark center of a liver observation becomes bright.',
    Drawing: () => (
      <Comparison
        earlierObservation={<TargetoidObservation peripheryFill={PALETTE.gray300} coreFill={PALETTE.gray700} />}
        laterObservation={<TargetoidObservation peripheryFill={PALETTE.gray300} coreFill={PALETTE.white} />}
      />
    ),
  },
  liverNoduleInNodule: {
    description: 'A dark liver nodule that contains a smaller, brightly enhancing nodule.',
    Drawing: () => (
      <SinglePhase>
        <Ellipse {...OBSERVATION} fill={PALETTE.gray700} />
        <Circle cx={4} cy={-3} r={5.5} fill={PALETTE.gray100} />
      </SinglePhase>
    ),
  },
  liverMosaic: {
    description: 'A liver mass made of randomly arranged compartments of differing brightness.',
    Drawing: () => (
      <SinglePhase>
        <Ellipse {...OBSERVATION} fill={PALETTE.gray300} />
        <Path d="M-14 0A14 14 0 0 1 0-14Q4-6-2-1Q-8 4-14 0Z" fill={PALETTE.gray100} />
        <Path d="M0-14A14 14 0 0 1 13.2-4.8Q7 0 1-5Q2-9 0-14Z" fill={PALETTE.gray700} />
        <Path d="M-14 0Q-8 2-4 0Q1 7-4.8 13.2A14 14 0 0 1-14 0Z" fill={PALETTE.gray600} />
        <Path d="M12.1 7A14 14 0 0 1 2.4 13.8C0 6 7 2 12.1 7Z" fill={PALETTE.white} />
        <Path d="M-4 0Q-2-5 2-4Q7-2 4 3Q-2 7-4 0Z" fill={PALETTE.gray800} />
      </SinglePhase>
    ),
  },
  liverTumorInVein: {
    description: 'Enhancing soft tissue that fills and expands a branch of the bright portal vein.',
    Drawing: () => (
      <>
        <Liver fill={PALETTE.gray500} />
        <Stroke d="M22 27L15 19M22 28L12 36M46 22L43 11M46 22Q55 22 65 17" color={PALETTE.gray100} width={3} />
        <Stroke d="M40 34Q45 29 46 22" color={PALETTE.gray100} width={6} />
        <Stroke d="M50 46Q45 37 39 33" color={PALETTE.gray100} width={10} />
        <Stroke d="M38 33Q31 28 23 28" color={PALETTE.gray100} width={13} />
        <Stroke d="M38 33Q31 28 23 28" color={PALETTE.gray600} width={10.5} />
        <Stroke d="M22 26Q28 25 33 28M25 30.5Q31 31 35 34M36 30.5l4 3" color={PALETTE.gray300} width={0.9} />
      </>
    ),
  },
};
