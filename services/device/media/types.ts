export type MediaAdapter = object; // SCAFFOLD
