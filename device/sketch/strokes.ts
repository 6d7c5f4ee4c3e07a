export { StrokeCanvas, rasterise } from './skiaStrokes';
