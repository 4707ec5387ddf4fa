export const isLoaded = () => true;
export const loadAsync = async () => undefined;
