// Skia must be loaded, from our own origin, before anything imports it.
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { lazy } from 'react';

import type { SketchInProgress } from '@/catalog/media/strokes';

import type { Drawing } from './sketchTypes';

async function load() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKit).uri });
  return import('./skiaStrokes');
}

export const StrokeCanvas = lazy(async () => ({ default: (await load()).StrokeCanvas }));

export async function rasterise(sketch: SketchInProgress): Promise<Drawing> {
  return (await load()).rasterise(sketch);
}
