export const CHAT_WORDS = {
  title: 'Chat',
  field: 'Message',
  send: 'Send',
  emptyTitle: 'No messages yet',
  emptyBody: 'A landmark or a gate number helps you find each other.',
  closed: 'This chat is closed because the order has ended.',
  noDriver: 'You can chat once a driver is assigned.',
  notSent: (reason: string) => `Not sent. ${reason}`,
  sent: (time: string) => `Sent ${time}`,
} as const;
