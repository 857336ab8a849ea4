export function useInviteLinkNavigation(): void {} // SCAFFOLD
