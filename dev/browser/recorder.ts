import type { RecorderAdapter } from "@/services/device/recorder/types";

function openMicrophone(): Promise<MediaStream> {
  // Native recorders apply none of the processing that browsers enable for calls.
  return navigator.mediaDevices.getUserMedia({
    audio: {
      autoGainControl: false,
      echoCancellation: false,
      noiseSuppression: false,
    },
  });
}

function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function measureLevelDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length);
}

export const browserRecorderAdapter: RecorderAdapter = {
  async requestPermission() {
    const stream = await openMicrophone().catch(() => null);
    if (stream) closeMicrophone(stream);
    return stream !== null;
  },
  async hasPermission() {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state !== "denied";
  },
  async startRecording() {
    const stream = await openMicrophone();
    const audioContext = new AudioContext();
    const analyser = audioContext.createAnalyser();
    audioContext.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream, { mimeType: "audio/webm" });
    const recordedBlob = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(data);
    });
    recorder.start();
    const startTimeMs = performance.now();
    return {
      filePath: crypto.randomUUID(),
      getStatus: () => ({
        durationMs: performance.now() - startTimeMs,
        levelDecibels: measureLevelDecibels(analyser),
        isInterrupted: recorder.state !== "recording",
      }),
      async stopRecording() {
        recorder.stop();
        const uri = URL.createObjectURL(await recordedBlob);
        closeMicrophone(stream);
        await audioContext.close();
        return {
          uri,
          extension: "weba",
          endTime: new Date(),
          deleteFile: () => URL.revokeObjectURL(uri),
        };
      },
    };
  },
  // MediaRecorder buffers in memory, so nothing outlives the page.
  findRecordedFile: () => null,
};
