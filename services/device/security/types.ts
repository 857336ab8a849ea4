export type SecurityAdapter = object; // SCAFFOLD
