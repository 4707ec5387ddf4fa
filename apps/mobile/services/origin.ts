const configured = process.env.EXPO_PUBLIC_API_URL;
if (!configured) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address, or use `npm run phone`.");
}

export const SERVER_ORIGIN: string = configured.replace(/\/+$/, '');
