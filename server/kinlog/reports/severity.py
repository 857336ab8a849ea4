SEVERITY_LABELS = {1: "Minor", 2: "Low", 3: "Moderate", 4: "Serious", 5: "Critical"}
