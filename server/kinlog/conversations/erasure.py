from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from kinlog.adapters.storage import FileStorage
from kinlog.conversations.service import get_conversation, list_conversations
from kinlog.models.conversations import Conversation, ConversationFile, ConversationMember, Message, MessageRead


def erase_abandoned_conversations(session: Session, storage: FileStorage, user_id: UUID) -> None:
    """Erase each conversation of `user_id` whose members both have `erased_at`.

    Call it after `erased_at` is committed. Files go first, so that a retry after a crash finds their rows.
    """
    for candidate in list_conversations(session, user_id):
        # When both members are erased concurrently, the lock lets only one transaction delete the conversation.
        conversation = get_conversation(session, user_id, candidate.id, lock=True)
        if all(member.user.erased_at for member in conversation.members):
            storage.delete_directory(f"conversations/{conversation.id}")
            for model in (MessageRead, Message, ConversationFile, ConversationMember):
                session.execute(delete(model).filter_by(conversation_id=conversation.id))
            session.execute(delete(Conversation).filter_by(id=conversation.id))
