export const CHAT_WORDS = {
  title: 'Chat',
  field: 'Message',
  send: 'Send',
  you: 'You',
  loading: 'Loading messages',
  emptyTitle: 'No messages yet',
  emptyBody: 'Share a landmark, a gate number or what you are wearing.',
  closed: 'This chat is closed because the order has ended.',
  noDriver: 'You can chat once a driver is assigned.',
  notSent: (reason: string) => `Not sent. ${reason}`,
  spoken: (sender: string, text: string, time: string) => `${sender}, ${time}: ${text}`,
} as const;
