/** The state machine of react-native-audio-api's context over an AAudio stream. */
export class FakeAndroidAudioContext {
  startDelayMs = 40;
  private streamState: 'paused' | 'starting' | 'started' = 'paused';
  private isRendering = false;

  get state(): 'running' | 'suspended' {
    return this.streamState === 'started' && this.isRendering ? 'running' : 'suspended';
  }

  async resume(): Promise<void> {
    if (this.state !== 'running') {
      this.requestStart();
    }
  }

  async suspend(): Promise<void> {
    if (this.state === 'running') {
      this.streamState = 'paused';
    }
  }

  /** The library replaces a disconnected stream and starts the new one. */
  changeOutputDevice(): void {
    this.streamState = 'paused';
    this.requestStart();
  }

  /** AAudio refuses to start a stream twice, and the library then stops rendering. */
  private requestStart(): void {
    this.isRendering = this.streamState === 'paused';
    if (!this.isRendering) {
      throw new Error('Failed to resume audio context.');
    }
    this.streamState = 'starting';
    setTimeout(() => {
      this.streamState = 'started';
    }, this.startDelayMs);
  }
}
