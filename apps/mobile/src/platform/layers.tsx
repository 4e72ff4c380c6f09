import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface LayerProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app's screens. The system's pickers can open over it. */
export function ModalLayer({ title, onClose, children }: LayerProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function WindowLayer({ children }: LayerProps) {
  useEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

/**
 * Covers modals too. On iOS it cannot be one itself: if two modals close together, the lower stays
 * in place and takes every touch.
 */
export const TopLayer = Platform.OS === 'ios' ? WindowLayer : ModalLayer;
