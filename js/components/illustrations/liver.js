import {Circle, Ellipse, G, Path, Rect} from 'react-native-svg';
import {createRoundedContour, distributePoints, VIEW_BOX_HEIGHT} from './geometry';
import {PALETTE} from './palette';
import {Background, Dots, Stroke} from './shapes';

const ARTERIAL_PHASE_FILL = PALETTE.gray500;
const VENOUS_PHASE_FILL = PALETTE.gray400;
const LIVER_PATH =
  'M4 32C4 14 18 4 38 4C54 4 69 8 76 15C78 19 73 24 67 28C59 33 57 41 50 48C44 54 34 57 24 56C12 55 4 45 4 32Z';

// Observations are drawn around the origin, and SinglePhase or Comparison translates them.
const OBSERVATION = {cx: 0, cy: 0, rx: 14, ry: 14};
const CORE_PATH = createRoundedContour(
  OBSERVATION,
  [0.7, 0.72, 0.58, 0.72, 0.68, 0.6, 0.74, 0.7, 0.56, 0.7, 0.72, 0.6, 0.72, 0.64, 0.72, 0.58],
);
const TUMOR_ENHANCEMENT_POINTS = distributePoints({cx: 34, cy: 29, rx: 17, ry: 10}, 24);

function SinglePhase({liverFill = ARTERIAL_PHASE_FILL, children}) {
  return (
    <>
      <Background fill={PALETTE.gray800} />
      <Path d={LIVER_PATH} fill={liverFill} />
      <Path d="M57 5Q56 13 58 20Q58 13 59.5 6Z" fill={PALETTE.gray800} />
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
        earlierObservation={<TargetoidObservation peripheryFill={PALETTE.gray100} coreFill={PALETTE.gray400} />}
        laterObservation={<TargetoidObservation peripheryFill={PALETTE.gray700} coreFill={PALETTE.gray400} />}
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
        <Path d="M-12-3C-12-9-4-14 1-12C4-9 0-7-1-3S-10 2-12-3Z" fill={PALETTE.gray700} />
        <Path d="M4-11C9-11 13-5 11-3C7-2 2-7 4-11ZM-3 8C0 5 5 8 5 11C2 14-4 13-3 8Z" fill={PALETTE.gray500} />
        <Path d="M1-4C4-6 6-1 9-1C8 3 3 2 2 5C-2 6-5 4-4 1Q0 0 1-4Z" fill={PALETTE.white} />
        <Path d="M-12 3C-9 0-4 4-4.5 8C-6 13-12 7-12 3Z" fill={PALETTE.gray100} />
        <Path d="M5 5Q9 4 11 1C15 2 11 10 8 10Q4 8 5 5Z" fill={PALETTE.gray800} />
      </SinglePhase>
    ),
  },
  liverTumorInVein: {
    description: 'Enhancing soft tissue that fills and expands a branch of the bright portal vein.',
    Drawing: () => (
      <>
        <Background fill={VENOUS_PHASE_FILL} />
        <Path
          d="M80 35C66 33 58 28 57 22Q57 12 65 0H56Q48 10 46 18C36 13 28 15 22 18Q10 14 0 6V14Q8 20 13 28Q8 36 0 41V49Q12 42 22 39C34 45 48 42 56 44Q68 49 80 50Z"
          fill={PALETTE.gray100}
        />
        <Path
          d="M6 13Q14 17 22 19C30 15 41 16 47 22C54 23 55 29 53 32C57 37 51 42 44 41.5Q31 42 22 38Q14 40 7 43Q3 41 6 38Q12 33 14 28Q11 21 5 17Q3 14 6 13Z"
          fill={PALETTE.gray600}
        />
        <Dots points={TUMOR_ENHANCEMENT_POINTS} diameter={1.6} color={PALETTE.gray300} />
      </>
    ),
  },
};
