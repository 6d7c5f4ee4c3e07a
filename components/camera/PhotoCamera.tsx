// The app's own camera. It stays open, and each shot joins the draft by itself.
import { useRef, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MEDIA_FIELD_IS_FULL } from '@/catalog/fields/media';
import { fitted } from '@/catalog/media/photoEdit';
import type { FieldDef } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { RADIUS, SPACE } from '@/constants/theme';
import { tick } from '@/device/input/haptics';
import { useSubmit } from '@/hooks/useSubmit';
import type { Attachments } from '@/services/editor/attachments';

import { Tool } from '../BottomBar';
import { useRoom } from '../media/useRoom';
import { SIDE_PANEL, useIsSideways } from '../media/WithTools';
import { FullScreen, present, tell, useBottomBar } from '../overlay';
import { Problem } from '../Problem';
import { Button, Column, Row, Text, Touchable } from '../themed';
import { Shots } from './Shots';
import { useCamera } from './useCamera';
import { useShots } from './useShots';
import { TorchButton, Viewfinder } from './Viewfinder';

interface PhotoCameraProps {
  /** May change while the camera stays open. Without it the shutter waits. */
  attachments: Attachments | undefined;
  field: FieldDef;
  title?: string;
  subtitle?: string;
  onClose(): void;
  /** Stands under the shutter. */
  children?: ReactNode;
}

const SHUTTER = 72;
/** The shape of a phone's sensor. iOS crops a photo to the shape of its preview. */
const UPRIGHT = { width: 3, height: 4 };
const SIDEWAYS = { width: 4, height: 3 };

function Shutter({ disabled, onPress }: { disabled: boolean; onPress(): void }): ReactNode {
  return (
    <Touchable aria-label="Shutter" fades round disabled={disabled} onPress={onPress}>
      <Column
        width={SHUTTER}
        height={SHUTTER}
        padding={SPACE.hair}
        borderWidth={3}
        borderColor="text"
        borderRadius={RADIUS.round}
      >
        <Column flex={1} borderRadius={RADIUS.round} backgroundColor="text" />
      </Column>
    </Touchable>
  );
}

export function PhotoCamera(props: PhotoCameraProps): ReactNode {
  const { attachments, field, title = 'Camera', subtitle, onClose, children } = props;
  const [isInSystemCamera, setIsInSystemCamera] = useState(false);
  const state = useCamera(!isInSystemCamera);
  const { shots, problem } = useShots(attachments, field);
  const [takenIds, setTakenIds] = useState<string[]>([]);
  const exposure = useRef<Promise<unknown>>(undefined);
  const isSideways = useIsSideways();
  const [room, onLayout] = useRoom(({ width, height }) => ({ width, height: height * 0.6 }));
  const [controlsHeight, setControlsHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  useBottomBar(isSideways ? 0 : controlsHeight);

  const isFull = shots.length >= LIMITS.mediaPerField;
  const last = shots.filter(({ id }) => takenIds.includes(id)).pop();

  function shoot(): void {
    if (!attachments || !state.camera) return;
    const photo = state.camera.takePhoto();
    exposure.current = Promise.allSettled([photo]);
    const id = attachments.addShot(field, photo);
    setTakenIds((ids) => [...ids, id]);
    tick();
  }

  // A shot that is still being taken would go with the preview.
  async function close(): Promise<void> {
    await exposure.current;
    onClose();
  }

  const systemCamera = useSubmit(async () => {
    await exposure.current;
    setIsInSystemCamera(true);
    await attachments?.pick(field, 'camera');
    setIsInSystemCamera(false);
  });
  const canAdd = attachments && !isFull && !systemCamera.isBusy;

  return (
    <FullScreen
      title={title}
      subtitle={subtitle}
      onClose={() => void close()}
      left={<TorchButton state={state} />}
      action={<Button label="Done" tone="confirm" onPress={() => void close()} />}
    >
      <Column flex={1} flexDirection={isSideways ? 'row' : 'column'} paddingBottom={bottom}>
        <Column flex={1} margin={SPACE.tight} onLayout={onLayout}>
          <Column covers centered>
            <Column {...(state.failure ? room : fitted(isSideways ? SIDEWAYS : UPRIGHT, room))}>
              <Viewfinder state={state} purpose="photos" />
            </Column>
          </Column>
          <Column position="absolute" left={0} right={0} bottom={0}>
            <Problem error={problem} />
          </Column>
        </Column>
        <Column
          {...(isSideways ? { width: SIDE_PANEL, justifyContent: 'center' } : { readable: true })}
          gap={SPACE.tight}
          padding={SPACE.tight}
          paddingTop={0}
          paddingBottom={SPACE.inset}
          onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
        >
          <Shots shots={shots} />
          {isFull && (
            <Text small quiet centered>
              {MEDIA_FIELD_IS_FULL}
            </Text>
          )}
          <Row>
            <Tool
              label="System camera"
              icon="aperture"
              disabled={!canAdd}
              onPress={() => systemCamera.submit()}
            />
            <Shutter disabled={!canAdd || !state.camera} onPress={shoot} />
            <Tool
              // Another control for each shot, so that a double tap removes only one.
              repeatsAs={`remove ${last?.id}`}
              label="Remove last"
              aria-label="Remove last shot"
              icon="backspace"
              disabled={!last}
              onPress={() => last && attachments?.remove(field, last.id)}
            />
          </Row>
          {children}
        </Column>
      </Column>
    </FullScreen>
  );
}

export async function photographInto(attachments: Attachments, field: FieldDef): Promise<void> {
  if (attachments.roomIn(field) <= 0) return tell(`${field.name} is full`, MEDIA_FIELD_IS_FULL);
  await present((close) => (
    <PhotoCamera attachments={attachments} field={field} onClose={() => close()} />
  ));
}
