export const calendarScreens = null; // SCAFFOLD: see app/family/screens.tsx
