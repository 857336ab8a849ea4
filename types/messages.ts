import type {
  conversations,
  messages,
  pendingMessages,
} from "@/services/database/schema/messages";

import type { ImportedFile } from "./files";

export type Conversation = typeof conversations.$inferSelect & {
  isOpen: boolean;
};
export type Message = typeof messages.$inferSelect;
export type PendingMessage = typeof pendingMessages.$inferSelect;

/** Locates a message in its thread. */
export type MessageAnchor = Pick<Message, "id" | "sentAt" | "sequenceNumber">;

export type MessageDraft = { body: string; file: ImportedFile | null };

export type ConversationSummary = Conversation & {
  lastMessage: Message | null;
  unreadCount: number;
  hasFailedMessage: boolean;
};
