export type CallPhase =
  | "incoming"
  | "outgoing"
  | "connecting"
  | "connected"
  | "reconnecting"
  | "ended";

/** How long the app stays in a phase before it reports a failure. The server ends the ringing sooner. */
export const PHASE_TIMEOUTS_MS: Partial<Record<CallPhase, number>> = {
  incoming: 60_000,
  outgoing: 60_000,
  connecting: 30_000,
  reconnecting: 30_000,
};
