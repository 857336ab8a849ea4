import { MAX_TEXT_LENGTH } from "@/constants/limits";
import type { IncidentFields } from "@/types/api";
import type { Conversation, Message } from "@/types/messages";
import type { Category, Contact } from "@/types/records";

import { describeMessage, getDisplayedTime } from "./messageWording";

const CATEGORY_NAME = "Communication";

type WorkspaceRecords = {
  categories: Pick<Category, "id" | "name" | "archived">[];
  contacts: Pick<Contact, "id" | "name" | "email">[];
};

function buildNotes(message: Message, peerName: string): string {
  const direction = message.isOwn
    ? `to ${peerName}`
    : `from ${message.senderName}`;
  const text = describeMessage(message);
  if (message.type === "system") return `${text}.`;
  if (message.type === "call_log") return `${text} (${direction}).`;
  const notes = message.body
    ? `Message ${direction}:\n“${text}”`
    : `File ${direction}: ${text}`;
  return notes.length <= MAX_TEXT_LENGTH ? notes : text;
}

export function buildMessageIncidentFields(
  message: Message,
  { peerName, peerEmail }: Pick<Conversation, "peerName" | "peerEmail">,
  { categories, contacts }: WorkspaceRecords,
): IncidentFields {
  const contact = contacts.find(
    ({ name, email }) =>
      email?.toLowerCase() === peerEmail || name === peerName,
  );
  return {
    occurredAt: getDisplayedTime(message),
    categoryId: categories.find(
      ({ name, archived }) => name === CATEGORY_NAME && !archived,
    )?.id,
    contactIds: contact ? [contact.id] : [],
    notes: buildNotes(message, peerName),
  };
}
