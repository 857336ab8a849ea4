export type RecordingStatus = {
  durationMs: number;
  /** Relative to full scale, so 0 is the maximum. */
  levelDecibels: number;
  /** The OS has taken the microphone, for example for a phone call. */
  isInterrupted: boolean;
};

/** A temporary file outside the user's file store. */
export type RecordedFile = {
  uri: string;
  extension: string;
  endTime: Date;
  deleteFile(): void;
};

export type ActiveRecording = {
  /** Identifies the output file to `findRecordedFile`, also after a restart. */
  filePath: string;
  getStatus(): RecordingStatus;
  /** Releases the microphone. Call it once, also after an interruption. */
  stopRecording(): Promise<RecordedFile>;
};

export type RecorderAdapter = {
  /** Prompts if the OS still allows a prompt. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  startRecording(): Promise<ActiveRecording>;
  /** Returns null if the file is absent or empty. */
  findRecordedFile(filePath: string): RecordedFile | null;
};
