import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability probe sends requests to a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // A null isConnected means unknown: requests are attempted and their results decide.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
