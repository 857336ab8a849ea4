export const accountScreens = null; // SCAFFOLD: see app/family/screens.tsx
