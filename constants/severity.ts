export const SEVERITY_LEVELS = [1, 2, 3, 4, 5];

export const SEVERITY_STYLES: Record<number, { label: string; color: string }> =
  {
    1: { label: "Minor", color: "#47704A" },
    2: { label: "Low", color: "#6F6A1C" },
    3: { label: "Moderate", color: "#96590A" },
    4: { label: "Serious", color: "#B0401A" },
    5: { label: "Critical", color: "#8E1B2C" },
  };
