export type NetworkAdapter = {
  /**
   * Reports whether the device has a network connection, which does not imply that the API is
   * reachable. Returns a function that removes the listener.
   */
  addConnectionListener: (listener: (isConnected: boolean) => void) => () => void;
};
