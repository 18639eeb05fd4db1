import Svg, {Circle, Rect} from 'react-native-svg';

/** The drawing in `assets/logo.svg`. */
export function Logo({size}) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill="#08757A" />
      <Rect x={14} y={14} width={16} height={8} rx={4} fill="#FFFFFF" opacity={0.45} />
      <Rect x={14} y={28} width={24} height={8} rx={4} fill="#FFFFFF" />
      <Rect x={14} y={42} width={36} height={8} rx={4} fill="#FFFFFF" opacity={0.45} />
      <Circle cx={46} cy={32} r={4} fill="#7DF0EC" />
    </Svg>
  );
}
