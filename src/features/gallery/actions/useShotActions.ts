import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { formatCount } from '../../../domain/format';
import type { Shot } from '../../../domain/shot';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../state/StoresContext';
import type { ToastContent } from '../../../ui/Toast';

const TOASTS = {
  shareFailed: { glyph: TriangleAlert, title: 'Couldn’t share', message: 'Try again in a moment.' },
  deleteFailed: {
    glyph: TriangleAlert,
    title: 'Couldn’t delete',
    message: 'Try again in a moment.',
  },
  libraryCopyKept: {
    glyph: Images,
    title: 'Removed from this app',
    message: 'The copy in Photos remains. You can delete it there.',
  },
};

export interface ShotActions {
  isSharing: boolean;
  shareShots: (shots: Shot[]) => Promise<void>;
  /** The shots that the confirmation asks about, or null while it is closed. */
  shotsToDelete: Shot[] | null;
  isDeleting: boolean;
  requestDelete: (shots: Shot[]) => void;
  confirmDelete: () => Promise<void>;
  cancelDelete: () => void;
}

export function useShotActions(
  showToast: (toast: ToastContent) => void,
  onDeleted?: () => void,
): ShotActions {
  const { accessibility, fileStorage, sharing, system } = useServices();
  const { deleteShots } = useStores().shots;
  const [isSharing, setIsSharing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [shotsToDelete, setShotsToDelete] = useState<Shot[] | null>(null);

  async function shareShots(shots: Shot[]): Promise<void> {
    setIsSharing(true);
    try {
      const fileNames = shots.map((shot) => shot.fileName);
      const sizes = await Promise.all(fileNames.map((name) => fileStorage.getFileSizeBytes(name)));
      const missingCount = sizes.filter((sizeBytes) => sizeBytes === null).length;
      if (missingCount > 0) {
        const message = `The app can’t find ${formatCount(missingCount, 'file')}.`;
        return showToast({ ...TOASTS.shareFailed, glyph: ImageOff, message });
      }
      await sharing.shareFiles(fileNames.map((name) => fileStorage.getUri(name)));
    } catch (error) {
      system.logError('shareShots', error);
      showToast(TOASTS.shareFailed);
    } finally {
      setIsSharing(false);
    }
  }

  async function confirmDelete(): Promise<void> {
    if (!shotsToDelete) return;
    setIsDeleting(true);
    const result = await deleteShots(shotsToDelete.map((shot) => shot.id));
    setIsDeleting(false);
    setShotsToDelete(null);

    if (result.status === 'failed') showToast(TOASTS.deleteFailed);
    if (result.status !== 'deleted') return;
    if (result.isLibraryCopyKept) showToast(TOASTS.libraryCopyKept);
    else accessibility.announce(`${formatCount(shotsToDelete.length, 'shot')} deleted`);
    onDeleted?.();
  }

  return {
    isSharing,
    shareShots,
    shotsToDelete,
    isDeleting,
    requestDelete: setShotsToDelete,
    confirmDelete,
    cancelDelete: () => setShotsToDelete(null),
  };
}
