export type LinkAdapter = object; // SCAFFOLD
