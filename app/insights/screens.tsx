export const insightScreens = null; // SCAFFOLD: see app/family/screens.tsx
