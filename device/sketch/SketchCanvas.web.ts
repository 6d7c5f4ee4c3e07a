// Skia must be loaded, from our own origin, before anything imports it.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import { lazy } from 'react';

export const SketchCanvas = lazy(async () => {
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKit).uri });
  return import('./SkiaSketch');
});
