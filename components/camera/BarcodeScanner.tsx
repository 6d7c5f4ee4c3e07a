// A camera that stays open and reports each barcode that comes into view.
import { delay } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { readBarcode } from '@/catalog/barcodes/readBarcode';
import { PAPER, RADIUS, SPACE } from '@/constants/theme';
import type { Camera } from '@/device/camera/cameraTypes';
import { tick } from '@/device/input/haptics';

import { useIsSideways } from '../media/WithTools';
import { FullScreen } from '../overlay';
import { ScrollBody } from '../Screen';
import { Button, Column } from '../themed';
import { useCamera } from './useCamera';
import { TorchButton, Viewfinder } from './Viewfinder';

interface BarcodeScannerProps {
  /** Twelve digits for UPC-A and thirteen for EAN-13. A box is reported once while it is in view. */
  onCode(digits: string): void;
  /** The preview runs on, and nothing is read. */
  isPaused?: boolean;
  onClose(): void;
  /** Stands under the preview. */
  children?: ReactNode;
}

/** Between stills, so that taps are answered. */
const REST_MS = 120;
/** After this many stills without it, a box has left the view. */
const STILLS_TO_FORGET = 8;
/** A camera that is refocusing or being turned may drop a still. */
const FAILURES_TO_GIVE_UP = 3;
const SHARE_OF_SCREEN = 0.36;

async function readStills(
  camera: Camera,
  onStill: (code: string | null) => void,
  signal: AbortSignal,
): Promise<void> {
  for (let failures = 0; !signal.aborted; await delay(REST_MS)) {
    try {
      const still = await camera.takeStill();
      if (!signal.aborted) onStill(readBarcode(still));
      failures = 0;
    } catch (error) {
      if (!signal.aborted && ++failures >= FAILURES_TO_GIVE_UP) throw error;
    }
  }
}

export function BarcodeScanner(props: BarcodeScannerProps): ReactNode {
  const { onCode, isPaused, onClose, children } = props;
  const state = useCamera();
  const { camera, setFailure } = state;
  const { height } = useWindowDimensions();
  const isSideways = useIsSideways();
  const inView = useRef({ code: '', misses: 0 });

  const note = useEffectEvent((code: string | null) => {
    const last = inView.current;
    inView.current = code ? { code, misses: 0 } : { ...last, misses: last.misses + 1 };
    if (!code || (code === last.code && last.misses < STILLS_TO_FORGET)) return;
    tick();
    onCode(code);
  });

  useEffect(() => {
    if (!camera || isPaused) return;
    const reading = new AbortController();
    readStills(camera, (code) => note(code), reading.signal).catch(setFailure);
    return () => reading.abort();
  }, [camera, isPaused, setFailure]);

  return (
    <FullScreen
      title="Scan barcode"
      onClose={onClose}
      left={<TorchButton state={state} />}
      action={<Button label="Done" tone="confirm" onPress={onClose} />}
    >
      <Column flex={1} flexDirection={isSideways ? 'row' : 'column'}>
        <Column
          padding={SPACE.inset}
          {...(isSideways
            ? { width: '45%', paddingRight: 0 }
            : { minHeight: state.failure ? 0 : height * SHARE_OF_SCREEN, paddingBottom: 0 })}
        >
          <Viewfinder state={state} purpose="scanning">
            <Column covers centered pointerEvents="none">
              <Column
                width="72%"
                height="50%"
                borderWidth={2}
                borderColor={PAPER}
                borderRadius={RADIUS.chip}
                opacity={0.8}
              />
            </Column>
          </Viewfinder>
        </Column>
        <ScrollBody>{children}</ScrollBody>
      </Column>
    </FullScreen>
  );
}
