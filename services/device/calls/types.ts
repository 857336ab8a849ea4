export type CallAdapter = object; // SCAFFOLD
