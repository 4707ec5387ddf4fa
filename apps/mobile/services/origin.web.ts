export const SERVER_ORIGIN: string = window.location.origin;
