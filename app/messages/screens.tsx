export const messageScreens = null; // SCAFFOLD: see app/family/screens.tsx
