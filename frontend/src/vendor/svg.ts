// What Lucide's icons draw with in the browser, in place of react-native-svg (see metro.config.js).
// Its components end in these same elements, after work that a list would repeat for every stroke.
export const Svg = 'svg'
export const Circle = 'circle'
export const Ellipse = 'ellipse'
export const G = 'g'
export const Line = 'line'
export const Path = 'path'
export const Polygon = 'polygon'
export const Polyline = 'polyline'
export const Rect = 'rect'
