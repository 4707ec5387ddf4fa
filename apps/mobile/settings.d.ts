declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    APP_ID?: string;
    GOOGLE_MAPS_API_KEY?: string;
  }
}
