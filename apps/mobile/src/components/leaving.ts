import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { guardBrowserExits } from '@/platform/browser-history';
import { confirm } from './dialog-queue';

/** Back, or Home when the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });

/** Asks before a screen with unsaved changes is left. Call the result once they are saved. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const mayLeave = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!mayLeave.current && !(await confirmDiscard())) return;
    mayLeave.current = true;
    navigation.dispatch(data.action);
  });
  useEffect(
    () => (unsaved ? guardBrowserExits(() => !mayLeave.current, goBack) : undefined),
    [unsaved],
  );
  return () => {
    mayLeave.current = true;
  };
}
