export { default as SketchCanvas } from './SkiaSketch';
