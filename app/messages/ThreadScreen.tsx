import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CallButtons } from "@/app/calls/CallButtons";
import { Button } from "@/components/Button";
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

const AUTOSCROLL_THRESHOLD_DP = 120;
const ITEMS_PER_SCREEN = 15;
const VIEWABILITY_CONFIG = {
  viewAreaCoveragePercentThreshold: 5,
  minimumViewTime: 300,
};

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
    firstUnreadId,
    isNearEnd,
    handleShowEarlier,
    handleShowNewer,
    handleScroll,
    handleScrollFailure,
    handleShowLatest,
    handleViewableItemsChanged,
  } = useMessageList(conversation, searchResult);
  // A full name does not fit between four buttons. The menu shows it.
  const [peerFirstName] = conversation.peerName.split(" ");
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.fill}
    >
      <Screen
        title={peerFirstName}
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
            {({ items, listKey, laterItemCount, hasEarlier, hasLater }) => (
              <FlatList
                key={listKey}
                ref={listRef}
                inverted
                testID="thread"
                data={items}
                renderItem={({ item }) => (
                  <ThreadRow
                    item={item}
                    isHighlighted={item.key === searchResult?.id}
                    isFirstUnread={item.key === firstUnreadId}
                    actions={messageActions}
                  />
                )}
                // The list can scroll only to an item that it has rendered.
                initialNumToRender={laterItemCount + ITEMS_PER_SCREEN}
                contentContainerStyle={styles.listContent}
                maintainVisibleContentPosition={{
                  minIndexForVisible: 0,
                  autoscrollToTopThreshold: hasLater
                    ? null
                    : AUTOSCROLL_THRESHOLD_DP,
                }}
                viewabilityConfig={VIEWABILITY_CONFIG}
                ListHeaderComponent={
                  hasLater ? (
                    <Button
                      variant="text"
                      label="Show newer messages"
                      onPress={handleShowNewer}
                    />
                  ) : null
                }
                ListFooterComponent={
                  hasEarlier ? null : (
                    <ThreadIntro
                      isEmpty={items.length === 0}
                      onTranscriptPress={handleTranscriptPress}
                    />
                  )
                }
                // At the newest message, this extends the range to the messages that arrive next.
                onStartReached={hasLater ? null : handleShowNewer}
                onEndReached={handleShowEarlier}
                onScroll={handleScroll}
                onScrollToIndexFailed={handleScrollFailure}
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
  // The list is inverted, so its end is the top of the screen.
  listContent: {
    flexGrow: 1,
    justifyContent: "flex-end",
    paddingTop: SPACING.xs,
  },
  latestButton: { position: "absolute", right: SPACING.md, bottom: SPACING.md },
});
