import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

// The library would probe a third party's host. Our own requests show whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useOnline = create<boolean>(() => true);
NetInfo.addEventListener(({ isConnected }) => useOnline.setState(isConnected !== false, true));
