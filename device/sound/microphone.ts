// The recorder's state machine. It ends a take itself whenever the take could otherwise be lost.
import { clamp, delay } from 'es-toolkit';
import {
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingStatus,
} from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { observable } from '@/utils/observable';

import { stayAwake } from '../system/awake';
import { requirePermission } from '../system/permissions';
import { setAudioMode, silence } from './playback';

/** A temporary file. */
export interface Take {
  uri: string;
  extension: string;
  mime: string;
  durationMs: number;
  levels: number[];
  ending: 'stopped' | 'limit' | 'interrupted' | 'cancelled';
}

export interface MicrophoneState {
  phase: 'idle' | 'starting' | 'recording' | 'paused' | 'stopping';
  durationMs: number;
  /** How loud it was at each poll, from 0 to 1. */
  levels: number[];
}

export interface MicrophoneEvents {
  onTake(take: Take): void;
  onFailure(error: unknown): void;
}

const POLL_MS = 100;
const STALLED_POLLS = 10;
const QUIETEST_DB = -60;
const OUTCOME_WAIT_MS = 1_000;
const IDLE: MicrophoneState = { phase: 'idle', durationMs: 0, levels: [] };
const FORMAT =
  Platform.OS === 'web'
    ? { extension: 'webm', mime: 'audio/webm' }
    : { extension: 'm4a', mime: 'audio/mp4' };

export class Microphone {
  readonly state = observable(IDLE);
  private stopWatching: (() => void) | undefined;
  private onOutcome: (() => void) | undefined;
  private stalledPolls = 0;
  private failure: string | null = null;
  private isAbandoned = false;

  constructor(
    private readonly recorder: AudioRecorder,
    private readonly events: MicrophoneEvents,
  ) {}

  private get isLive(): boolean {
    return ['recording', 'paused'].includes(this.state.get().phase);
  }

  private update(change: Partial<MicrophoneState>): void {
    this.state.set({ ...this.state.get(), ...change });
  }

  async start(): Promise<void> {
    if (this.state.get().phase !== 'idle') return;
    this.state.set({ ...IDLE, phase: 'starting' });
    try {
      await requirePermission('microphone', requestRecordingPermissionsAsync);
      silence();
      // The mode comes first, or iOS routes later playback to the earpiece.
      await setAudioMode('recording');
      await this.recorder.prepareToRecordAsync();
      this.failure = null;
      this.recorder.record({ forDuration: LIMITS.audioMs / 1000 });
      this.update({ phase: 'recording' });
      this.watch();
      if (this.isAbandoned) await this.stop('cancelled');
    } catch (error) {
      await this.unprepare().catch(() => undefined);
      await setAudioMode('playback').catch(() => undefined);
      this.state.set(IDLE);
      this.events.onFailure(error);
    }
  }

  /** After an error or a failed start, as during a call, Android refuses to prepare again until stopped. */
  private async unprepare(): Promise<void> {
    if (this.recorder.getStatus().canRecord) await this.recorder.stop();
  }

  pause(): void {
    if (this.state.get().phase !== 'recording') return;
    this.recorder.pause();
    this.update({ phase: 'paused' });
  }

  resume(): void {
    if (this.state.get().phase !== 'paused') return;
    this.recorder.record();
    this.update({ phase: 'recording' });
  }

  async stop(ending: Take['ending'] = 'stopped', hasFinished = false): Promise<void> {
    if (!this.isLive) return;
    // The duration reads zero once the recorder has stopped.
    const durationMs = Math.max(
      this.state.get().durationMs,
      this.recorder.getStatus().durationMillis,
    );
    this.update({ phase: 'stopping' });
    try {
      if (hasFinished) await this.unprepare();
      else {
        // On Android a failed stop still resolves. The failure follows as an event.
        const outcome = new Promise<void>((resolve) => (this.onOutcome = resolve));
        await this.recorder.stop();
        await Promise.race([outcome, delay(OUTCOME_WAIT_MS)]);
      }
      const { uri } = this.recorder;
      if (!uri || this.failure)
        throw new Refusal(`The recording failed. ${this.failure ?? ''}`.trim());
      this.events.onTake({
        ...FORMAT,
        uri,
        // At the limit the last poll came just before the end.
        durationMs: ending === 'limit' ? LIMITS.audioMs : Math.min(durationMs, LIMITS.audioMs),
        levels: this.state.get().levels,
        ending,
      });
    } catch (error) {
      this.events.onFailure(error);
    } finally {
      this.stopWatching?.();
      await setAudioMode('playback').catch(() => undefined);
      this.state.set(IDLE);
    }
  }

  /** For when the recorder's screen goes away, even before recording has begun. */
  abandon(): Promise<void> {
    this.isAbandoned = true;
    return this.stop('interrupted');
  }

  private watch(): void {
    this.stalledPolls = 0;
    const timer = setInterval(() => this.poll(), POLL_MS);
    const statuses = this.recorder.addListener('recordingStatusUpdate', (status) =>
      this.onStatus(status),
    );
    // An unfinished file cannot be played if the app is killed in the background.
    const appStates = AppState.addEventListener('change', (state) => {
      if (state === 'background') void this.stop('interrupted');
    });
    const letSleep = stayAwake('recorder');
    this.stopWatching = () => {
      clearInterval(timer);
      statuses.remove();
      appStates.remove();
      letSleep();
    };
  }

  private onStatus({ isFinished, hasError, error }: RecordingStatus): void {
    if (hasError) this.failure = error ?? 'The microphone reported an error.';
    const reachedLimit = this.state.get().durationMs > LIMITS.audioMs - 5_000;
    if (!isFinished && !hasError) return;
    this.onOutcome?.();
    void this.stop(reachedLimit ? 'limit' : 'interrupted', isFinished);
  }

  private poll(): void {
    if (this.state.get().phase !== 'recording') return;
    const { isRecording, durationMillis, metering = QUIETEST_DB } = this.recorder.getStatus();
    const { durationMs, levels } = this.state.get();
    this.update({
      durationMs: Math.max(durationMs, durationMillis),
      levels: [...levels, clamp(1 - metering / QUIETEST_DB, 0, 1)],
    });
    // A phone call pauses the recorder without any event.
    this.stalledPolls = isRecording ? 0 : this.stalledPolls + 1;
    if (this.stalledPolls >= STALLED_POLLS) void this.stop('interrupted');
  }
}
