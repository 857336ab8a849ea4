export const settingsScreens = null; // SCAFFOLD: see app/family/screens.tsx
