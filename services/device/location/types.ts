export type LocationAdapter = object; // SCAFFOLD
