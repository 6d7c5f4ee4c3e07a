// expo-camera, as its Swift and Kotlin sources behave.
import { Component, createElement } from 'react';
import { Platform } from 'react-native';

import { countWrite } from '../../standIns/faults';
import { NO_SPACE, cacheFile } from '../../standIns/fileSystem';
import { jpegBytes } from '../../standIns/mediaFormats';
import { requestPermission } from '../../standIns/permissions';
import { showing } from '../../standIns/scenes';
import state from '../../standIns/state';
import { SharedObject } from './SharedObject';
import { changeAppState } from './system';

const isIos = Platform.OS === 'ios';
const IOS_SIZES = [undefined, '3840x2160', '1920x1080', '1280x720', '640x480', '352x288', 'Photo'];
const NEVER = new Promise(() => undefined);

const scenes = new WeakMap();
/** Each new phone has a new list of permissions asked for, and with it a new camera. */
function scene() {
  if (!scenes.has(state.permissionsAsked))
    scenes.set(state.permissionsAsked, { views: new Set(), stills: [], count: 0 });
  return scenes.get(state.permissionsAsked);
}

export const camera = {
  /** Holds a barcode before the lens, or with null takes it away. */
  sees: (barcode) => void (scene().barcode = barcode),
  /** As when another app has it. */
  isBusy: (isBusy = true) => void (scene().isBusy = isBusy),
  /** Keeps every picture waiting, as low light does, until the result is called. */
  holdShutter() {
    let release;
    scene().hold = new Promise((resolve) => (release = resolve));
    return release;
  },
  /** The props of the preview that is running, if one is. */
  running: () => [...scene().views][0]?.props,
  stills: () => scene().stills,
};

export const Camera = {
  getCameraPermissionsAsync: async () => ({
    granted: state.permissions.camera && state.permissionsAsked.includes('camera'),
  }),
  async requestCameraPermissionsAsync() {
    // Android's prompt pauses the app, even when it is refused unseen.
    if (!isIos) changeAppState('background');
    const answer = await requestPermission('camera');
    if (!isIos) setTimeout(() => changeAppState('active'));
    return answer;
  },
};

export class CameraView extends Component {
  componentDidMount() {
    const { onBarcodeScanned, children, pictureSize } = this.props;
    if (onBarcodeScanned) throw new Error('The scanners are not in the build');
    if (children) throw new Error('The <CameraView> component does not support children');
    if (isIos && !IOS_SIZES.includes(pictureSize)) throw new Error('No such picture size');
    this.scene = scene();
    this.scene.views.add(this);
    this.starting = setTimeout(() => {
      if (this.scene.isBusy || !state.permissions.camera)
        return this.props.onMountError?.({ message: 'Camera could not be started' });
      this.isReady = true;
      this.props.onCameraReady?.();
    });
  }

  componentWillUnmount() {
    clearTimeout(this.starting);
    this.isReady = false;
    this.scene.views.delete(this);
  }

  async takePictureAsync({ pictureRef, shutterSound = true } = {}) {
    if (!this.isReady && !isIos) return NEVER;
    if (!this.isReady || (isIos && this.isExposing)) throw new Error('Camera is not ready yet');
    this.isExposing = true;
    await this.scene.hold;
    this.isExposing = false;
    if (!this.isReady) return isIos ? Promise.reject(new Error('Camera unmounted')) : NEVER;

    const comment = `shot ${++this.scene.count} ${showing(this.scene.barcode)}`;
    const picture = { width: 3000, height: 4000, comment };
    if (pictureRef) {
      const still = Object.assign(new SharedObject(), picture, { shutterSound });
      this.scene.stills.push(still);
      return still;
    }
    try {
      countWrite(NO_SPACE);
    } catch (error) {
      if (isIos) return { ...picture, uri: undefined };
      throw new Error(`Writing image has failed: ${error.message}`);
    }
    return { ...picture, uri: cacheFile('jpg', jpegBytes(picture)) };
  }

  render() {
    return createElement('CameraView', { testID: 'camera' });
  }
}
