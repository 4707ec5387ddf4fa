/** A phone runs one copy of the app, so there is nothing to follow. */
export const followOtherTabs = (): (() => void) | undefined => undefined;
