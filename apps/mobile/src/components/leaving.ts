import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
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
  const saved = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
