import {Ellipse, Path, Rect} from 'react-native-svg';
import {distributePoints, VIEW_BOX_HEIGHT} from './geometry';
import {PALETTE} from './palette';
import {Background, BlurredEllipse, Dots, Stroke} from './shapes';

const SOFT_TISSUE_FILL = PALETTE.gray900;
const CORTEX_FILL = PALETTE.gray100;
const MEDULLA_FILL = PALETTE.gray400;
const LESION_FILL = PALETTE.gray700;

const METAPHYSEAL_LESION = {cx: 40, cy: 28, rx: 12, ry: 13.5};
const LARGE_LUCENCY_POINTS = distributePoints({cx: 40, cy: 28, rx: 12, ry: 14}, 13);
const SMALL_LUCENCY_POINTS = distributePoints({cx: 40, cy: 31, rx: 16, ry: 21}, 64);

const MAGNIFIED_ENDOSTEUM_X = 44;
const MAGNIFIED_CORTEX_THICKNESS = 21;

function Metaphysis({children}) {
  return (
    <>
      <Background fill={SOFT_TISSUE_FILL} />
      <Path
        d="M23 60C23 40 19 31 12 22C7 15 8 6 16 6Q27 8 34 5.5Q37 3 40 5.5Q43 3 46 5.5Q53 8 64 6C72 6 73 15 68 22C61 31 57 40 57 60Z"
        fill={CORTEX_FILL}
      />
      <Path
        d="M27.5 60C27 40 21 30 13 21C9 15 9 7.2 16 7.2Q27 9.2 35 6.7H45Q53 9.2 64 7.2C71 7.2 71 15 67 21C59 30 53 40 52.5 60Z"
        fill={MEDULLA_FILL}
      />
      {children}
    </>
  );
}

/** `children` are painted behind the shaft, whose right periosteal surface is at x = 50 at mid-height. */
function Diaphysis({children}) {
  return (
    <>
      <Background fill={SOFT_TISSUE_FILL} />
      {children}
      <Path d="M11 0Q17 30 11 60H53Q47 30 53 0Z" fill={CORTEX_FILL} />
      <Path d="M15 0Q24 30 15 60H49Q40 30 49 0Z" fill={MEDULLA_FILL} />
      <Ellipse cx={34.5} cy={30} rx={9} ry={14} fill={LESION_FILL} />
    </>
  );
}

/** `depthFraction` is the eroded share of the cortical thickness. The dashed line marks the original endosteum. */
function EndostealErosion({depthFraction}) {
  const lesionRadius = 21;
  const lesionEdgeX = MAGNIFIED_ENDOSTEUM_X + depthFraction * MAGNIFIED_CORTEX_THICKNESS;
  return (
    <>
      <Background fill={SOFT_TISSUE_FILL} />
      <Rect width={MAGNIFIED_ENDOSTEUM_X + MAGNIFIED_CORTEX_THICKNESS} height={VIEW_BOX_HEIGHT} fill={CORTEX_FILL} />
      <Rect width={MAGNIFIED_ENDOSTEUM_X} height={VIEW_BOX_HEIGHT} fill={MEDULLA_FILL} />
      <Ellipse cx={lesionEdgeX - lesionRadius} cy={30} rx={lesionRadius} ry={20} fill={LESION_FILL} />
      <Stroke d={`M${MAGNIFIED_ENDOSTEUM_X} 9V51`} color={CORTEX_FILL} width={0.8} strokeDasharray="1.5 2.5" />
    </>
  );
}

export const BONE_ILLUSTRATIONS = {
  boneScleroticRim: {
    description: 'Radiograph of a well-defined lytic bone lesion with a bright sclerotic rim.',
    Drawing: () => (
      <Metaphysis>
        <Ellipse {...METAPHYSEAL_LESION} fill={LESION_FILL} stroke={PALETTE.white} strokeWidth={2.6} />
      </Metaphysis>
    ),
  },
  boneWellDefined: {
    description: 'Radiograph of a lytic bone lesion with a sharp edge and no sclerotic rim.',
    Drawing: () => (
      <Metaphysis>
        <Ellipse {...METAPHYSEAL_LESION} fill={LESION_FILL} />
      </Metaphysis>
    ),
  },
  boneIllDefined: {
    description: 'Radiograph of a single lytic lesion whose edge fades into the surrounding bone.',
    Drawing: () => (
      <Metaphysis>
        <BlurredEllipse ellipse={METAPHYSEAL_LESION} fill={PALETTE.black} blurRadius={5.5} layerOpacity={0.065} />
      </Metaphysis>
    ),
  },
  boneChangingMargin: {
    description: 'Radiograph of a lytic bone lesion whose margin changes from sharp and sclerotic to ill defined.',
    Drawing: () => (
      <Metaphysis>
        <Path d="M28 28A12 13.5 0 1 1 52 28Q40 34 28 28Z" fill={LESION_FILL} />
        <BlurredEllipse
          ellipse={{cx: 40, cy: 33, rx: 9, ry: 14.5}}
          fill={LESION_FILL}
          blurRadius={5}
          layerOpacity={0.22}
        />
        <Stroke d="M28 28A12 13.5 0 1 1 52 28" color={PALETTE.white} width={2.6} />
      </Metaphysis>
    ),
  },
  bonePermeative: {
    description: 'Radiograph of many small lytic holes scattered through the bone with no clear border.',
    Drawing: () => (
      <Metaphysis>
        <BlurredEllipse ellipse={METAPHYSEAL_LESION} fill={LESION_FILL} blurRadius={5} layerOpacity={0.02} />
        <Dots points={SMALL_LUCENCY_POINTS} diameter={1.8} color={PALETTE.gray600} />
        <Dots points={LARGE_LUCENCY_POINTS} diameter={3.8} color={LESION_FILL} />
      </Metaphysis>
    ),
  },
  boneNoPeriostealReaction: {
    description: 'Radiograph of a lytic lesion in a bone shaft with no new bone on the outer cortex.',
    Drawing: () => <Diaphysis />,
  },
  boneSolidPeriostealReaction: {
    description: 'Radiograph of smooth, solid, uninterrupted new bone on the cortex beside a lytic lesion.',
    Drawing: () => (
      <Diaphysis>
        <Path d="M50 3C53 14 59 18 59 30S53 46 50 57H48V3Z" fill={PALETTE.gray200} />
      </Diaphysis>
    ),
  },
  boneAggressivePeriostealReaction: {
    description: 'Radiograph of sunburst new bone between two Codman triangles beside a lytic lesion.',
    Drawing: () => (
      <Diaphysis>
        <Path d="M51 1L60 15 49 17ZM51 59L60 45 49 43Z" fill={PALETTE.gray200} />
        <Stroke
          d="M50 22l16-6M50 25l16-3.5M50 28.3l22-2M50 31.7l18 1.5M50 35l20 4.5M50 38l14 5.5"
          color={PALETTE.gray200}
          width={1.3}
        />
      </Diaphysis>
    ),
  },
  boneMildErosion: {
    description: 'Radiograph of a lytic lesion that erodes less than one third of the cortex from inside.',
    Drawing: () => <EndostealErosion depthFraction={0.18} />,
  },
  boneModerateErosion: {
    description: 'Radiograph of a lytic lesion that erodes half of the cortex from inside.',
    Drawing: () => <EndostealErosion depthFraction={0.5} />,
  },
  boneDeepErosion: {
    description: 'Radiograph of a lytic lesion that erodes more than two thirds of the cortex from inside.',
    Drawing: () => <EndostealErosion depthFraction={0.88} />,
  },
};
