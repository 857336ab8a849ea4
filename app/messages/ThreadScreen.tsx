import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CallButtons } from "@/app/calls/CallButtons";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ClosureNotice } from "@/components/messages/ClosureNotice";
import { Composer } from "@/components/messages/Composer";
import { ConnectionBanner } from "@/components/messages/ConnectionBanner";
import { ThreadIntro } from "@/components/messages/ThreadIntro";
import { QueryContent, QueryScreen } from "@/components/QueryContent";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useComposer } from "@/hooks/messages/useComposer";
import { useConnectionState } from "@/hooks/messages/useConnectionState";
import { useConversation } from "@/hooks/messages/useConversation";
import { useMessageActions } from "@/hooks/messages/useMessageActions";
import { useMessageList } from "@/hooks/messages/useMessageList";
import { useThread } from "@/hooks/messages/useThread";
import { useAppNavigation } from "@/hooks/navigation/useAppNavigation";
import type { Conversation, MessageAnchor } from "@/types/messages";
import type { ScreenProps } from "@/types/navigation";

import { ThreadRow } from "./ThreadRow";

// A fraction of the list's height.
const AUTOSCROLL_THRESHOLD = 0.25;

type ThreadProps = {
  conversation: Conversation;
  searchResult: MessageAnchor | undefined;
};

/** A separate component, so that a keystroke does not render the list. */
function ThreadComposer({
  conversation,
  onSent,
}: {
  conversation: Conversation;
  onSent: () => void;
}): ReactNode {
  return <Composer {...useComposer(conversation, onSent)} />;
}

function Thread({ conversation, searchResult }: ThreadProps): ReactNode {
  const insets = useSafeAreaInsets();
  const connectionState = useConnectionState();
  const messageActions = useMessageActions();
  const {
    isReopening,
    handleBack,
    handleMenuPress,
    handleTranscriptPress,
    handleReopen,
  } = useThread(conversation);
  const {
    query,
    listRef,
    isNearEnd,
    handleStartReached,
    handleEndReached,
    handleShowLatest,
    handleViewableItemsChanged,
  } = useMessageList(conversation, searchResult);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen
        title={conversation.peerName}
        onBack={handleBack}
        actions={
          <>
            <CallButtons conversationId={conversation.id} />
            <IconButton
              icon="dots-vertical"
              label="More options"
              onPress={handleMenuPress}
            />
          </>
        }
      >
        <ConnectionBanner state={connectionState} />
        <View style={styles.fill}>
          <QueryContent query={query}>
            {({ items, listKey, anchorIndex, hasEarlier, hasLater }) => (
              <FlashList
                key={listKey}
                ref={listRef}
                testID="thread"
                data={items}
                keyExtractor={({ key }) => key}
                renderItem={({ item }) => (
                  <ThreadRow
                    item={item}
                    isHighlighted={item.key === searchResult?.id}
                    actions={messageActions}
                  />
                )}
                initialScrollIndex={anchorIndex}
                maintainVisibleContentPosition={{
                  autoscrollToBottomThreshold: hasLater
                    ? undefined
                    : AUTOSCROLL_THRESHOLD,
                  animateAutoScrollToBottom: false,
                }}
                ListHeaderComponent={
                  hasEarlier ? null : (
                    <ThreadIntro onTranscriptPress={handleTranscriptPress} />
                  )
                }
                ListEmptyComponent={
                  <EmptyState
                    icon="message-text-outline"
                    title="No messages yet"
                    message="What you write here is shared with your co-parent, with the time it was sent."
                  />
                }
                onStartReached={handleStartReached}
                onStartReachedThreshold={1}
                onEndReached={handleEndReached}
                onViewableItemsChanged={handleViewableItemsChanged}
              />
            )}
          </QueryContent>
          {!isNearEnd && (
            <View style={styles.latestButton}>
              <IconButton
                icon="chevron-double-down"
                label="Go to latest message"
                onPress={handleShowLatest}
              />
            </View>
          )}
        </View>
        {conversation.isOpen ? (
          <ThreadComposer
            conversation={conversation}
            onSent={handleShowLatest}
          />
        ) : (
          <ClosureNotice
            conversation={conversation}
            isReopening={isReopening}
            onReopen={handleReopen}
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen({ route }: ScreenProps<"Thread">): ReactNode {
  const { conversationId, searchResult } = route.params;
  const navigation = useAppNavigation();
  const query = useConversation(conversationId);
  return (
    <QueryScreen query={query} title="Messages" onBack={navigation.goBack}>
      {(conversation) => (
        <Thread
          key={searchResult?.selectionId}
          conversation={conversation}
          searchResult={searchResult}
        />
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  latestButton: { position: "absolute", right: SPACING.md, bottom: SPACING.md },
});
