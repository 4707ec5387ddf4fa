import { isActive, type Order } from '@frp/core';
import { useLocalSearchParams } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Bubble } from '@/components/chat/Bubble';
import { Composer } from '@/components/chat/Composer';
import { OrderUnavailable } from '@/components/orders/OrderUnavailable';
import { EmptyState, ErrorState, LoadingState, Notice, Screen } from '@/components/ui';
import { useMessages } from '@/hooks/chat';
import { useOrder } from '@/hooks/orders';
import { useUser } from '@/hooks/session';
import { CHAT_WORDS as WORDS } from '@/strings/chat';
import { space } from '@/theme';

function Chat({ order }: { order: Order }): ReactElement {
  const { id: userId, role } = useUser();
  const { data: messages, error, refetch } = useMessages(order.id);
  const list = useRef<ScrollView>(null);
  const showNewest = (): void => list.current?.scrollToEnd({ animated: false });
  const other = role === 'driver' ? order.customer : order.driver;

  let footer = <Composer orderId={order.id} />;
  if (!order.driver) footer = <Notice tone="neutral" message={WORDS.noDriver} />;
  if (!isActive(order.status)) footer = <Notice tone="neutral" message={WORDS.closed} />;

  return (
    <Screen title={other?.name || WORDS.title} scroll={false} footer={footer}>
      <ScrollView
        ref={list}
        role="log"
        aria-label={WORDS.title}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onLayout={showNewest}
        onContentSizeChange={showNewest}
        contentContainerStyle={styles.messages}
      >
        {!messages && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
        {messages?.length === 0 && (
          <EmptyState
            icon="chat"
            title={WORDS.emptyTitle}
            message={isActive(order.status) ? WORDS.emptyBody : undefined}
          />
        )}
        {messages?.map((message) => (
          <Bubble key={message.id} message={message} mine={message.senderId === userId} />
        ))}
      </ScrollView>
    </Screen>
  );
}

export function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOrder(id);
  if (!query.data) return <OrderUnavailable title={WORDS.title} query={query} />;
  return <Chat key={id} order={query.data} />;
}

const styles = StyleSheet.create({
  messages: { flexGrow: 1, justifyContent: 'flex-end', gap: space.sm, padding: space.gutter },
});
