import { connectionState, device } from '../../device';

export default {
  configure: jest.fn(),
  refresh: async () => connectionState(),
  addEventListener(listener) {
    device.connectionListeners.add(listener);
    listener(connectionState());
    return () => device.connectionListeners.delete(listener);
  },
};
