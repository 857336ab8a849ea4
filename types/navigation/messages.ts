export type MessageParamList = {
  Thread: { conversationId: string };
  Invite: undefined;
};
