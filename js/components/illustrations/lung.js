import {Circle, Ellipse, Path} from 'react-native-svg';
import {createAngularContour, createRoundedContour} from './geometry';
import {PALETTE} from './palette';
import {Background, BlurredEllipse, Stroke} from './shapes';

const CENTER = {cx: 36, cy: 30};
const NODULE = {...CENTER, rx: 14, ry: 13.5};
const CYST = {...CENTER, rx: 17, ry: 15.5};
const CAVITY_PATH = createRoundedContour(
  {cx: 38, cy: 28, rx: 6.5, ry: 5.5},
  [1.1, 1.1, 0.6, 1.1, 1.2, 1, 0.7, 1.1, 1.1, 0.9],
);
const SPICULATION_PATH = createAngularContour(
  NODULE,
  [1.8, 1.3, 1.5, 1.9, 1.25, 1.6, 1.4, 1.8, 1.3, 1.9, 1.5].flatMap(tipScale => [
    tipScale,
    0.88,
    0.8,
    0.84,
    1.1,
    0.82,
    0.88,
  ]),
);

function Lung({children}) {
  return (
    <>
      <Background fill={PALETTE.gray900} />
      <Path d="M62 0Q78 30 62 60H80V0Z" fill={PALETTE.gray400} />
      <Stroke d="M72 7l2.5 7M74.5 46L72 53M76.5 26.5v7" color={PALETTE.gray100} width={3.6} />
      {children}
    </>
  );
}

function Vessels() {
  return (
    <>
      <Stroke d="M0 39Q13 38 25 33M5 38Q10 26 13 17" color={PALETTE.gray300} width={1.8} />
      <Stroke
        d="M25 33Q37 29 47 20M29 31.5Q39 33 49 39M13 17Q17 10 25 6M9 38Q16 49 28 52"
        color={PALETTE.gray300}
        width={1.2}
      />
      <Stroke
        d="M47 20l6-9M47 20l11-2M49 39l10 1M49 39l6 9M13 17L9 7M25 6l9-1M28 52l12 1M19 48l1 8"
        color={PALETTE.gray500}
        width={0.8}
      />
    </>
  );
}

function GroundGlass() {
  return <BlurredEllipse ellipse={CYST} fill={PALETTE.gray200} blurRadius={2} layerOpacity={0.04} />;
}

function Cyst({wallThickness}) {
  return <Ellipse {...CYST} fill={PALETTE.black} stroke={PALETTE.gray200} strokeWidth={wallThickness} />;
}

export const LUNG_ILLUSTRATIONS = {
  lungSolid: {
    description: 'CT of a bright lung nodule that hides the vessels throughout.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <Ellipse {...NODULE} fill={PALETTE.gray200} />
      </Lung>
    ),
  },
  lungPartSolid: {
    description: 'CT of a hazy lung nodule with a bright solid part that hides the vessels.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <GroundGlass />
        <Circle {...CENTER} r={7.5} fill={PALETTE.gray200} />
      </Lung>
    ),
  },
  lungGroundGlass: {
    description: 'CT of a hazy lung nodule with vessels still visible through it.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <GroundGlass />
      </Lung>
    ),
  },
  lungJuxtapleural: {
    description: 'CT of two smooth solid nodules, one lentiform on a fissure and one triangular on the costal pleura.',
    Drawing: () => (
      <Lung>
        <Stroke d="M0 50L66 9" color={PALETTE.gray300} width={0.9} />
        <Path d="M17 39.4Q23 24 41 24.5Q34 40 17 39.4Z" fill={PALETTE.gray200} />
        <Path d="M70 28Q70.3 38 67.6 46L56 37Q54.5 35.5 56.5 34.4Z" fill={PALETTE.gray200} />
      </Lung>
    ),
  },
  lungBenignCalcification: {
    description: 'CT of a lung nodule with dense central and concentric-ring calcification.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <Ellipse {...NODULE} fill={PALETTE.gray500} />
        <Circle {...CENTER} r={9} fill="none" stroke={PALETTE.white} strokeWidth={1.6} />
        <Circle {...CENTER} r={5} fill={PALETTE.white} />
      </Lung>
    ),
  },
  lungAirwayNodule: {
    description: 'CT of a soft-tissue nodule attached to the wall inside a branching bronchus.',
    Drawing: () => (
      <Lung>
        <Path d="M-2 21H28Q40 19 56 6L60 11Q50 22 41 29Q50 37 60 49L56 54Q40 41 28 39H-2Z" fill={PALETTE.black} />
        <Stroke
          d="M0 21H28Q40 19 56 6M60 11Q50 22 41 29Q50 37 60 49M56 54Q40 41 28 39H0"
          color={PALETTE.gray300}
          width={1.8}
        />
        <Path d="M16 39A8 8 0 1 1 27 39Z" fill={PALETTE.gray200} />
      </Lung>
    ),
  },
  lungThinWalledCyst: {
    description: 'CT of a single air-filled lung cyst with a thin, uniform wall.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <Cyst wallThickness={1} />
      </Lung>
    ),
  },
  lungThickWalledCyst: {
    description: 'CT of a single air-filled lung cyst with a thick wall.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <Cyst wallThickness={4} />
      </Lung>
    ),
  },
  lungMultilocularCyst: {
    description: 'CT of an air-filled lung cyst divided by internal septations.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <Cyst wallThickness={1.4} />
        <Stroke
          d="M31 15.3Q34 21 32 27Q26 31 19.3 29M32 27Q38 28 41 33Q48 30 51 23M41 33Q40 39 43 44M28 29Q31 37 28 43.5"
          color={PALETTE.gray200}
          width={1.3}
        />
      </Lung>
    ),
  },
  lungSpiculation: {
    description: 'CT of a solid nodule with sharp strands radiating into the lung.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <Path d={SPICULATION_PATH} fill={PALETTE.gray200} />
      </Lung>
    ),
  },
  lungCavitaryNodule: {
    description: 'CT of a lung nodule that is mostly solid wall around a small air-filled cavity.',
    Drawing: () => (
      <Lung>
        <Vessels />
        <Ellipse {...CYST} fill={PALETTE.gray200} />
        <Path d={CAVITY_PATH} fill={PALETTE.black} />
      </Lung>
    ),
  },
};
