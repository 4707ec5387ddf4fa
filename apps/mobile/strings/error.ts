export const ERROR_WORDS = {
  title: 'Something went wrong',
  body: 'The app hit a problem. Your orders are safe, and nothing has been cancelled.',
  retry: 'Try again',
} as const;
