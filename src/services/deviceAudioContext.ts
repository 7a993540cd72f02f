import { delay } from 'es-toolkit';
import { Platform } from 'react-native';
import { AudioContext } from 'react-native-audio-api';

import { createSerialQueue } from '@/src/utils/serialQueue';

const START_TIMEOUT_MS = 2000;
const POLL_INTERVAL_MS = 5;

/**
 * On Android the library's `resume` resolves while the stream is still starting. Until it has
 * started, `state` is `suspended`, `suspend` does nothing, and a second `resume` silences the
 * context permanently. This subclass makes no call in that interval.
 */
export class DeviceAudioContext extends AudioContext {
  private readonly enqueue = createSerialQueue();
  private isResumed = false;

  override resume(): Promise<void> {
    return this.enqueue(() => this.startStream());
  }

  override suspend(): Promise<void> {
    return this.enqueue(() => this.pauseStream());
  }

  private async startStream(): Promise<void> {
    await super.resume();
    this.isResumed = true;
    await this.waitUntilRunning();
    if (this.state !== 'running') {
      throw new Error(`AudioContext state is ${this.state} ${START_TIMEOUT_MS} ms after resume`);
    }
  }

  private async pauseStream(): Promise<void> {
    // On Android the library starts a new stream by itself when the output device changes.
    if (Platform.OS === 'android' && this.isResumed) {
      await this.waitUntilRunning();
    }
    this.isResumed = false;
    await super.suspend();
  }

  /** Resolves after `START_TIMEOUT_MS` at the latest. */
  private async waitUntilRunning(): Promise<void> {
    const deadlineMs = performance.now() + START_TIMEOUT_MS;
    while (this.state !== 'running' && performance.now() < deadlineMs) {
      await delay(POLL_INTERVAL_MS);
    }
  }
}
