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
import { AppState, changeAppState } from './system';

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
  failsToStart: (fails = true) => void (scene().failsToStart = fails),
  /** With the screen's rotation locked, so that the app stays upright. */
  isHeldSideways: () => void (scene().isSideways = true),
  /** Keeps every picture waiting, as low light does, until the result is called. */
  holdShutter() {
    let release;
    scene().hold = new Promise((resolve) => (release = resolve));
    return release;
  },
  /** The props of the preview that is running, if one is. */
  running: () => [...scene().views][0]?.props,
  isLit: () => [...scene().views].some((view) => view.isLit),
  stills: () => scene().stills,
};

export const Camera = {
  getCameraPermissionsAsync: async () => ({
    granted: state.permissions.camera && state.permissionsAsked.includes('camera'),
  }),
  async requestCameraPermissionsAsync() {
    // The prompt pauses the app. On Android it does so even when it is refused unseen.
    changeAppState(isIos ? 'inactive' : 'background');
    const answer = await requestPermission('camera');
    setTimeout(() => changeAppState('active'));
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
      this.isReady = !this.scene.failsToStart && state.permissions.camera;
      if (!this.isReady) this.props.onMountError?.({ message: 'Camera could not be started' });
      // iOS sets the torch before its session runs, and says that it is ready even after an error.
      this.isLit = !isIos && this.isReady && this.props.enableTorch;
      if (this.isReady || isIos) this.props.onCameraReady?.();
    });
  }

  componentDidUpdate({ enableTorch }) {
    if (this.isReady && enableTorch !== this.props.enableTorch) this.isLit = !enableTorch;
  }

  componentWillUnmount() {
    clearTimeout(this.starting);
    this.isReady = false;
    this.scene.views.delete(this);
  }

  async takePictureAsync({ pictureRef, shutterSound = true } = {}) {
    if (!this.isReady && !isIos) return NEVER;
    if (!this.isReady || (isIos && this.isExposing)) throw new Error('Camera is not ready yet');
    // iOS stops the session as soon as the app is no longer active.
    if (isIos && AppState.currentState !== 'active') throw new Error('Image could not be captured');
    this.isExposing = true;
    await this.scene.hold;
    this.isExposing = false;
    if (!this.isReady) return isIos ? Promise.reject(new Error('Camera unmounted')) : NEVER;

    const comment = `shot ${++this.scene.count} ${showing(this.scene.barcode)}`;
    const followsHand = !isIos || this.props.responsiveOrientationWhenOrientationLocked;
    const [width, height] = this.scene.isSideways && followsHand ? [4000, 3000] : [3000, 4000];
    const picture = { width, height, comment };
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
