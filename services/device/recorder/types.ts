export type RecorderAdapter = object; // SCAFFOLD
