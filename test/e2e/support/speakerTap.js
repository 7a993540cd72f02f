// Runs in the page before the app. It fixes the output rate, and mirrors everything that is
// connected to the destination into a worklet, so that a test hears what the speakers would play.
(() => {
  const WORKLET_SOURCE = `
    registerProcessor('speaker-tap', class extends AudioWorkletProcessor {
      process([[left = new Float32Array(128), right = left]]) {
        this.port.postMessage({ left, right });
        return true;
      }
    });`;

  const speakerTap = { context: null, blocks: null, blockCount: 0 };
  const tapInputs = new WeakMap();
  const { connect } = AudioNode.prototype;
  window.speakerTap = speakerTap;

  async function attachWorklet(context, input) {
    const blob = new Blob([WORKLET_SOURCE], { type: 'text/javascript' });
    await context.audioWorklet.addModule(URL.createObjectURL(blob));
    const worklet = new AudioWorkletNode(context, 'speaker-tap');
    worklet.port.onmessage = ({ data }) => {
      speakerTap.blockCount += 1;
      speakerTap.blocks?.push(data);
    };
    connect.call(input, worklet);
    connect.call(worklet, context.destination);
  }

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super({ ...options, sampleRate: window.outputRateHz });
      speakerTap.context = this;
      tapInputs.set(this.destination, new GainNode(this));
      void attachWorklet(this, tapInputs.get(this.destination));
    }
  };

  AudioNode.prototype.connect = function (target, ...indexes) {
    if (tapInputs.has(target)) {
      connect.call(this, tapInputs.get(target));
    }
    return connect.call(this, target, ...indexes);
  };
})();
