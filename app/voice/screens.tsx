export const voiceScreens = null; // SCAFFOLD: see app/family/screens.tsx
