// expo-audio, following its Swift and Kotlin sources. Tests drive it through `audio`.
import fs from 'node:fs';

import { useReleasingSharedObject } from 'expo-modules-core';
import { Platform } from 'react-native';

import { cacheFile, pathOf } from '../../standIns/fileSystem';
import { requestPermission } from '../../standIns/permissions';
import { SharedObject } from './SharedObject';

const isIos = Platform.OS === 'ios';

class Recorder extends SharedObject {
  state = 'idle';
  recordedMs = 0;
  since = 0;
  file = '';

  get uri() {
    this.assertUsable();
    return this.file;
  }

  getStatus() {
    this.assertUsable();
    const isRecording = this.state === 'recording';
    return {
      canRecord: this.state !== 'idle',
      isRecording,
      durationMillis: this.recordedMs + (isRecording ? Date.now() - this.since : 0),
      ...((isRecording || isIos) && { metering: -30 }),
    };
  }

  async prepareToRecordAsync() {
    this.assertUsable();
    if (!isIos && this.state !== 'idle') throw new Error('The recorder has already been prepared');
    this.file = cacheFile('m4a', '');
    Object.assign(this, { state: 'prepared', recordedMs: 0, limitMs: Infinity });
  }

  record({ forDuration } = {}) {
    this.assertUsable();
    if (isIos && !forDuration && !audio.mode.allowsRecording) throw new Error('Not allowed');
    if (this.state !== 'prepared' && this.state !== 'paused') return;
    if (audio.isMicrophoneBusy) throw new Error('start failed');
    if (forDuration) this.limitMs = forDuration * 1000;
    Object.assign(this, { state: 'recording', since: Date.now(), isPausedBySystem: false });
    if (this.limitMs < Infinity)
      this.timer = setTimeout(() => this.finish(), this.limitMs - this.recordedMs);
  }

  pause() {
    this.assertUsable();
    if (this.state !== 'recording') return;
    clearTimeout(this.timer);
    Object.assign(this, { recordedMs: this.getStatus().durationMillis, state: 'paused' });
  }

  async stop() {
    this.assertUsable();
    if (!isIos || this.state === 'recording' || this.state === 'paused') this.finish();
  }

  /** Only a finished file holds sound. On Android a failed stop shows only in the event. */
  finish() {
    const { durationMillis } = this.getStatus();
    const hasError = !isIos && (audio.failsToStop || this.state === 'prepared');
    clearTimeout(this.timer);
    Object.assign(this, { state: 'idle', recordedMs: 0 });
    if (!hasError) fs.writeFileSync(pathOf(this.file), JSON.stringify({ durationMillis }));
    setTimeout(() => this.report(hasError ? 'stop failed' : null));
  }

  report(error) {
    this.emit('recordingStatusUpdate', { isFinished: true, hasError: error !== null, error });
  }

  /** Android reports the error and stays prepared. */
  crash() {
    if (isIos) Object.assign(this, { state: 'idle', recordedMs: 0 });
    clearTimeout(this.timer);
    this.report('The media server has crashed');
  }

  suspend() {
    if (this.state !== 'recording') return;
    this.pause();
    this.isPausedBySystem = true;
  }

  wake() {
    if (this.isPausedBySystem && this.state === 'paused') this.record();
  }

  release() {
    clearTimeout(this.timer);
    audio.recorders.delete(this);
    super.release();
  }
}

class Player extends SharedObject {
  playing = false;
  currentTime = 0;

  constructor(uri, updateInterval) {
    super();
    Object.assign(this, { uri, updateInterval });
  }

  report(more) {
    const { playing, currentTime } = this;
    this.emit('playbackStatusUpdate', { playing, currentTime, isBuffering: false, ...more });
  }

  play() {
    this.assertUsable();
    if (this.playing) return;
    this.playing = true;
    this.timer = setInterval(() => this.advance(), this.updateInterval);
  }

  advance() {
    if (!fs.existsSync(pathOf(this.uri))) return this.halt({ error: 'Source error' });
    const seconds = JSON.parse(fs.readFileSync(pathOf(this.uri), 'utf8')).durationMillis / 1000;
    this.currentTime = Math.min(seconds, this.currentTime + this.updateInterval / 1000);
    if (this.currentTime < seconds) this.report();
    else this.halt({ didJustFinish: true });
  }

  halt(status) {
    clearInterval(this.timer);
    this.playing = false;
    this.report(status);
  }

  /** On iOS a player that the system paused resumes later even after this call. */
  pause() {
    this.assertUsable();
    if (!isIos) this.isPausedBySystem = false;
    if (this.playing) this.halt();
  }

  async seekTo(seconds) {
    this.assertUsable();
    this.currentTime = seconds;
  }

  suspend() {
    if (!this.playing) return;
    this.isPausedBySystem = true;
    this.halt();
  }

  wake() {
    if (this.isPausedBySystem) this.play();
    this.isPausedBySystem = false;
  }

  remove() {
    audio.players.delete(this);
  }

  release() {
    clearInterval(this.timer);
    this.playing = false;
    this.remove();
    super.release();
  }
}

const INITIAL = { isMicrophoneBusy: false, failsToStop: false, mode: {} };

export const audio = {
  ...INITIAL,
  recorders: new Set(),
  players: new Set(),
  playing: () => [...audio.players].filter(({ playing }) => playing).map(({ uri }) => uri),
  /** What the background does, and a call on iOS: everything pauses, and recorders send no event. */
  suspend: () => [...audio.recorders, ...audio.players].forEach((each) => each.suspend()),
  wake: () => [...audio.recorders, ...audio.players].forEach((each) => each.wake()),
  /** Android's recorder knows nothing of a call, and goes on recording silence. */
  ring: () => (isIos ? audio.suspend() : audio.players.forEach((player) => player.suspend())),
  crashRecorders: () => audio.recorders.forEach((recorder) => recorder.crash()),
  reset: () => Object.assign(audio, INITIAL),
};

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };

export const requestRecordingPermissionsAsync = () => requestPermission('microphone');

export async function setAudioModeAsync(mode) {
  if (isIos && mode.allowsRecording && !mode.playsInSilentMode)
    throw new Error('playsInSilentMode == false and allowsRecording == true cannot be set on iOS');
  audio.mode = mode;
}

export function useAudioRecorder() {
  return useReleasingSharedObject(() => {
    const recorder = new Recorder();
    audio.recorders.add(recorder);
    return recorder;
  }, []);
}

export function createAudioPlayer({ uri }, { updateInterval = 500 } = {}) {
  const player = new Player(uri, updateInterval);
  audio.players.add(player);
  return player;
}
