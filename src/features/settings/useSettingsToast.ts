import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../state/StoresContext';
import { useToast } from '../../ui/Toast';

const WRITE_FAILURE_TOAST = {
  glyph: TriangleAlert,
  title: 'Couldn’t save your settings',
  message: 'They apply until you close the app. Free up some space.',
};

/** `useToast`, which also reports unsaved settings: when a write fails, and on each later focus. */
export function useSettingsToast(): ReturnType<typeof useToast> {
  const hasWriteFailed = useStore(useStores().settings.state, (state) => state.hasWriteFailed);
  const [toast, showToast] = useToast();

  useFocusEffect(
    useCallback(() => {
      if (hasWriteFailed) showToast(WRITE_FAILURE_TOAST);
    }, [hasWriteFailed, showToast]),
  );

  return [toast, showToast];
}
