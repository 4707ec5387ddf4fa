// A reserved name that resolves nowhere; the in-memory API answers in its place.
process.env.EXPO_PUBLIC_API_URL = 'https://server.test';
