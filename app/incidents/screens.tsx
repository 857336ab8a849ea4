export const incidentScreens = null; // SCAFFOLD: see app/family/screens.tsx
