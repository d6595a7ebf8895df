import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStores } from '../../state/StoresContext';
import { useToast } from '../../ui/Toast';

const WRITE_FAILURE_TOAST = {
  glyph: TriangleAlert,
  title: 'Couldn’t save your settings',
  message: 'They apply until you close the app. Free up some space.',
};

/** `useToast`, which also reports each failed write of the settings while the screen is focused. */
export function useSettingsToast(): ReturnType<typeof useToast> {
  const { state } = useStores().settings;
  const [toast, showToast] = useToast();

  useFocusEffect(
    useCallback(() => {
      function reportWriteFailure(): void {
        if (state.getState().hasWriteFailed) showToast(WRITE_FAILURE_TOAST);
      }
      reportWriteFailure();
      return state.subscribe(reportWriteFailure);
    }, [state, showToast]),
  );

  return [toast, showToast];
}
