import type { EventOutcome, EventType, Parent, Recurrence } from "@/types/api";

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  handover: "Handover",
  visit: "Visit",
  school: "School",
  medical: "Medical",
  court: "Court",
  other: "Other",
};

export const RECURRENCE_LABELS: Record<Recurrence, string> = {
  weekly: "Weekly",
  biweekly: "Every two weeks",
  monthly: "Monthly",
};

export const OUTCOME_LABELS: Record<EventOutcome, string> = {
  as_planned: "As planned",
  late: "Late",
  missed: "Missed",
  changed_by_agreement: "Changed by agreement",
};

export const PARENT_LABELS: Record<Parent, string> = {
  owner: "You",
  coparent: "Co-parent",
};

export const NIGHT_LABELS: Record<Parent, string> = {
  owner: "Your night",
  coparent: "Co-parent's night",
};
