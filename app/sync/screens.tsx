export const syncScreens = null; // SCAFFOLD: see app/family/screens.tsx
