import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { useOnline } from '@/platform/network';

useOnline.subscribe((online) => onlineManager.setOnline(online));
AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

// Offline, a call fails at once with "Needs connection" instead of waiting in silence.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
