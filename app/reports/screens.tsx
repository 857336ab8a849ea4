export const reportScreens = null; // SCAFFOLD: see app/family/screens.tsx
