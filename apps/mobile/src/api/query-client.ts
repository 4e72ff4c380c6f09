import { onlineManager, QueryClient } from '@tanstack/react-query';
import { useOnline } from '@/platform/network';

useOnline.subscribe((online) => onlineManager.setOnline(online));

// Offline, a call fails at once with "Needs connection" instead of waiting in silence.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});
