import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { margins } from './theme';
import { Toast, type ToastContent } from './Toast';
import { useScreenLayout } from './useScreenLayout';

interface ScreenToastProps {
  content: ToastContent | null;
  /** The height of the controls that the toast stays above. */
  bottomOffset: number;
  onAnnounce: (text: string) => void;
}

/** Positions a toast at the bottom of its parent, and announces it to screen readers. */
export function ScreenToast({ content, bottomOffset, onAnnounce }: ScreenToastProps): ReactElement {
  const { insets } = useScreenLayout();
  useEffect(() => {
    if (content) onAnnounce(`${content.title}. ${content.message}`);
  }, [content, onAnnounce]);

  const position = { left: insets.left, right: insets.right, bottom: bottomOffset };
  return <Toast content={content} style={[styles.toast, position]} />;
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', maxWidth: 440, margin: margins.list },
});
