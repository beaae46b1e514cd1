import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo calls a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  onChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
