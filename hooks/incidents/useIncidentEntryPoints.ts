export function useIncidentEntryPoints(): void {} // SCAFFOLD: shared files and draft restoration
