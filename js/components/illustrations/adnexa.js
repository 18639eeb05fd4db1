import {Circle, Path} from 'react-native-svg';
import {PALETTE} from './palette';
import {Background, Stroke} from './shapes';
import {AcousticEnhancement, AcousticShadow, Sonogram, Speckle, SpeckledEllipse} from './ultrasoundShapes';

const TISSUE_FILL = PALETTE.gray200;
// Hypoechoic, because a hyperechoic lesion with a shadow depicts a dermoid cyst.
const SOLID_LESION_FILL = PALETTE.gray600;
const CYST_RADIUS = 24;
const CYST = {cx: 40, cy: 30, rx: CYST_RADIUS, ry: CYST_RADIUS};
const SOLID_LESION = {cx: 40, cy: 27, rx: 23, ry: 18};
const IRREGULAR_SOLID_PATH =
  'M17 29C12 22 20 15 27 17C27 8 39 5 43 13Q49 7 54 12Q57 15 55 19C66 17 69 29 60 33C64 42 53 47 47 41Q43 50 35 45Q32 43 32 40C23 46 14 39 20 33Z';

// Mural shapes are drawn on the bottom of the cyst wall, and MuralShapes rotates them along it.
const PAPILLARY_PROJECTION_PATH =
  'M37 54Q38 50 36 47C33 44 35 40 38 41C39 38 43 39 43 41.5C47 42 46 46 44 47.5Q42 50 43 54Z';
const SOLID_COMPONENT_PATH = 'M22 45.9C28 47 28 39 35 38Q39 35 44 37.5C52 38 52 47 58 45.9A24 24 0 0 1 22 45.9Z';
const WALL_THICKENING_PATH = 'M31 52.2Q33 48 36 51.5Q39 48 41.5 51.5Q45 48.5 48 52.6Q40 56 31 52.2Z';

function Cyst({children}) {
  return (
    <Sonogram>
      <AcousticEnhancement ellipse={CYST} />
      <Circle cx={CYST.cx} cy={CYST.cy} r={CYST_RADIUS} fill={PALETTE.black} stroke={TISSUE_FILL} strokeWidth={1.5} />
      {children}
    </Sonogram>
  );
}

function MuralShapes({d, anglesDegrees}) {
  return anglesDegrees.map(angle => (
    <Path key={angle} d={d} fill={TISSUE_FILL} transform={`rotate(${angle} ${CYST.cx} ${CYST.cy})`} />
  ));
}

function TimeIntensityChart({lesionCurvePath}) {
  return (
    <>
      <Background fill={PALETTE.gray800} />
      <Stroke d="M9 7V52H73" color={PALETTE.gray500} width={1} />
      <Stroke d="M12 50L29 28Q33 22 42 22H71" color={PALETTE.gray400} width={1.5} strokeDasharray="2.5 3.5" />
      <Stroke d={lesionCurvePath} color={PALETTE.white} width={2.4} />
    </>
  );
}

export const ADNEXAL_ILLUSTRATIONS = {
  adnexalUnilocular: {
    description: 'An adnexal cyst with one locule and a smooth inner wall.',
    Drawing: () => <Cyst />,
  },
  adnexalBilocular: {
    description: 'An adnexal cyst divided into two locules by one complete septation.',
    Drawing: () => (
      <Cyst>
        <Stroke d="M40 6Q48 30 40 54" color={TISSUE_FILL} width={1.5} />
      </Cyst>
    ),
  },
  adnexalMultilocular: {
    description: 'An adnexal cyst divided into several locules by smooth, complete septations.',
    Drawing: () => (
      <Cyst>
        <Stroke
          d="M36 6.4Q39 16 35 25Q26 30 16 28M35 25Q43 27 47 34Q57 31 62 21M47 34Q45 44 48 52.6M29 27.5Q33 40 28 50.7"
          color={TISSUE_FILL}
          width={1.5}
        />
      </Cyst>
    ),
  },
  adnexalIrregularWall: {
    description: 'An adnexal cyst with shallow areas of focal thickening along its inner wall.',
    Drawing: () => (
      <Cyst>
        <MuralShapes d={WALL_THICKENING_PATH} anglesDegrees={[-25, 40, 200]} />
      </Cyst>
    ),
  },
  adnexalSolidComponent: {
    description: 'An adnexal cyst with a broad-based solid component along its wall.',
    Drawing: () => (
      <Cyst>
        <MuralShapes d={SOLID_COMPONENT_PATH} anglesDegrees={[-70]} />
      </Cyst>
    ),
  },
  adnexalFewProjections: {
    description: 'An adnexal cyst with two papillary projections, each with fluid on three sides.',
    Drawing: () => (
      <Cyst>
        <MuralShapes d={PAPILLARY_PROJECTION_PATH} anglesDegrees={[-45, 25]} />
      </Cyst>
    ),
  },
  adnexalManyProjections: {
    description: 'An adnexal cyst with five papillary projections, each with fluid on three sides.',
    Drawing: () => (
      <Cyst>
        <MuralShapes d={PAPILLARY_PROJECTION_PATH} anglesDegrees={[-45, 25, 90, 165, 245]} />
      </Cyst>
    ),
  },
  adnexalSmoothSolid: {
    description: 'Ultrasound of a solid adnexal lesion with a smooth outer contour and no shadow.',
    Drawing: () => (
      <Sonogram>
        <SpeckledEllipse ellipse={SOLID_LESION} fill={SOLID_LESION_FILL} />
      </Sonogram>
    ),
  },
  adnexalIrregularSolid: {
    description: 'Ultrasound of a solid adnexal lesion with an uneven, lobulated outer contour.',
    Drawing: () => (
      <Sonogram>
        <Path d={IRREGULAR_SOLID_PATH} fill={SOLID_LESION_FILL} />
        <Speckle ellipse={SOLID_LESION} />
      </Sonogram>
    ),
  },
  adnexalShadowing: {
    description: 'Ultrasound of a smooth solid adnexal lesion with a broad acoustic shadow behind it.',
    Drawing: () => (
      <Sonogram>
        <AcousticShadow ellipse={SOLID_LESION} />
        <SpeckledEllipse ellipse={SOLID_LESION} fill={SOLID_LESION_FILL} />
      </Sonogram>
    ),
  },
  adnexalLowRiskCurve: {
    description:
      'An enhancement curve that rises gradually below the dashed myometrial curve, with no shoulder or plateau.',
    Drawing: () => <TimeIntensityChart lesionCurvePath="M12 50L71 36" />,
  },
  adnexalIntermediateRiskCurve: {
    description:
      'An enhancement curve that rises less steeply than the dashed myometrial curve, then reaches a plateau.',
    Drawing: () => <TimeIntensityChart lesionCurvePath="M12 50L33 35Q38 31 46 31H71" />,
  },
  adnexalHighRiskCurve: {
    description:
      'An enhancement curve that rises more steeply than the dashed myometrial curve, then reaches a plateau.',
    Drawing: () => <TimeIntensityChart lesionCurvePath="M12 50L20 19Q21.5 13 29 13H71" />,
  },
};
