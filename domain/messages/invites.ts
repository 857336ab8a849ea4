import { z } from "zod";

import { formatDate } from "@/domain/formatting";
import type { InviteResponse } from "@/types/api";

const INVITE_URL_PATTERN = /\/invite\/([a-z0-9]{8})\b/i;

/** Also accepts the whole shared text, because messaging apps copy only whole messages. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) =>
    (findInviteCode(text) ?? text)
      .normalize("NFKC")
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, ""),
  )
  .length(8, "Enter the 8 letters and numbers from your invite.");

export function buildInvitePath(code: string): string {
  return `invite/${code}`;
}

export function findInviteCode(url: string): string | null {
  return url.match(INVITE_URL_PATTERN)?.[1].toUpperCase() ?? null;
}

export function describeInviteExpiry({
  status,
  expiresAt,
}: InviteResponse): string {
  return `${status === "expired" ? "Expired" : "Expires"} ${formatDate(expiresAt, "dateTime")}`;
}

/** The text is complete for a recipient who does not have the app. */
export function buildInviteText(
  { code, email, expiresAt, pageUrl }: InviteResponse,
  appUrl: string,
): string {
  return [
    "I'd like us to use Kinlog for our co-parenting messages.",
    "",
    `1. Read about it and get the app: ${pageUrl}`,
    `2. Sign in with ${email}`,
    `3. In Messages, enter the invite code ${code}`,
    "",
    `The code expires on ${formatDate(expiresAt, "date")} at ${formatDate(expiresAt, "timeWithZone")}.`,
    `If you already have Kinlog: ${appUrl}`,
  ].join("\n");
}
