import type { InviteResponse } from "@/types/api";
import type { MessageAnchor } from "@/types/messages";

export type MessageParamList = {
  Thread: {
    conversationId: string;
    /** `selectionId` differs each time, so that choosing the same result again scrolls to it again. */
    searchResult?: MessageAnchor & { selectionId: string };
  };
  MessageSearch: { conversationId: string };
  Invite: undefined;
  InviteDetail: { invite: InviteResponse };
  AcceptInvite: { code: string };
};
