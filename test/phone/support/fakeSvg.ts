// Stands in for react-native-svg and for each icon, which are slow to draw and hold nothing to read.

export const Svg = 'Svg';
export const Circle = 'Circle';
export const Defs = 'Defs';
export const G = 'G';
export const LinearGradient = 'LinearGradient';
export const Path = 'Path';
export const Pattern = 'Pattern';
export const Rect = 'Rect';
export const Stop = 'Stop';

export default Svg;
