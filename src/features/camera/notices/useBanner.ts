import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useStore } from 'zustand';
import { getCaptureStartGestures } from '../../../domain/triggerBindings';
import { usePermission, type Permission } from '../../../state/permissions/usePermission';
import { useStores } from '../../../state/StoresContext';
import type { CapturePhase } from '../capture/captureView';
import { useAnnouncement } from '../guidance/useAnnouncement';
import type { ViewfinderState } from '../ViewfinderState';
import type { BannerAction, BannerProps } from './Banner';
import { BANNER_TEXTS, type BannerId } from './bannerTexts';

const SILENT_RECORDING_BANNER_SEC = 4;

interface BannerCandidate {
  id: BannerId;
  applies: boolean;
  action: BannerAction;
}

function createAccessAction({ status, requestAccess }: Permission): BannerAction {
  return { label: status === 'undetermined' ? 'Turn on' : 'Open Settings', onPress: requestAccess };
}

function createRetryAction(onPress: () => void): BannerAction {
  return { label: 'Try again', onPress };
}

/** Returns every banner, in order of priority. */
function useBannerCandidates({ view, session, detection }: ViewfinderState): BannerCandidate[] {
  const { settings, shots } = useStores();
  const navigation = useNavigation();
  const exportIssue = useStore(shots.state, (state) => state.exportIssue);
  const hasWriteFailed = useStore(settings.state, (state) => state.hasWriteFailed);
  const microphone = usePermission('microphone');

  const { visionFailed, microphoneFailed, microphoneDenied } = detection.issues;
  const isSilent = view.outputKind === 'video' && microphone.status !== 'granted';
  const isRecording = view.phase === 'recording';
  const isRecordingStart = isRecording && view.elapsedSec < SILENT_RECORDING_BANNER_SEC;
  const hasNoTrigger = getCaptureStartGestures(view.bindings).length === 0;

  const restartCamera = createRetryAction(session.restartCamera);
  const retryExports = createRetryAction(() => void shots.retryExports());
  const rewriteSettings = createRetryAction(() => settings.updateSettings({}));
  const allowMicrophone = createAccessAction(microphone);
  const allowLibrary = createAccessAction(usePermission('libraryAdd'));
  const openTriggers = { label: 'Choose triggers', onPress: () => navigation.navigate('Settings') };

  return [
    { id: 'visionFailed', applies: visionFailed, action: restartCamera },
    { id: 'microphoneFailed', applies: microphoneFailed, action: restartCamera },
    { id: 'silentRecording', applies: isSilent && isRecordingStart, action: allowMicrophone },
    { id: 'microphoneDenied', applies: microphoneDenied, action: allowMicrophone },
    { id: 'silentVideoMode', applies: isSilent, action: allowMicrophone },
    { id: 'libraryDenied', applies: exportIssue === 'permissionDenied', action: allowLibrary },
    { id: 'storageFull', applies: exportIssue === 'storageFull', action: retryExports },
    { id: 'exportFailed', applies: exportIssue === 'failed', action: retryExports },
    { id: 'settingsNotSaved', applies: hasWriteFailed, action: rewriteSettings },
    { id: 'noTrigger', applies: hasNoTrigger, action: openTriggers },
  ];
}

/** The banners that concern a recording in progress. The others wait until the camera re-arms. */
const RECORDING_BANNER_IDS: BannerId[] = ['visionFailed', 'microphoneFailed', 'silentRecording'];

function isVisibleInPhase(id: BannerId, phase: CapturePhase): boolean {
  return phase === 'armed' || (phase === 'recording' && RECORDING_BANNER_IDS.includes(id));
}

/** Returns the banner to show. A dismissed one returns when its cause ends and occurs again. */
export function useBanner(state: ViewfinderState): BannerProps | null {
  const [dismissedIds, setDismissedIds] = useState<BannerId[]>([]);
  const candidates = useBannerCandidates(state).filter(({ applies }) => applies);

  const currentIds = dismissedIds.filter((id) => candidates.some((banner) => banner.id === id));
  if (currentIds.length < dismissedIds.length) setDismissedIds(currentIds);

  const banner = candidates.find(({ id }) => !dismissedIds.includes(id));
  const visibleBanner = banner && isVisibleInPhase(banner.id, state.view.phase) ? banner : null;

  // A banner is hidden during each capture, and is not announced again afterwards.
  const [announcedId, setAnnouncedId] = useState<BannerId>();
  if (banner?.id !== announcedId && (visibleBanner || !banner)) setAnnouncedId(banner?.id);
  const announcedText = announcedId && BANNER_TEXTS[announcedId];
  useAnnouncement(announcedText ? `${announcedText.title}. ${announcedText.message}` : null);

  if (!visibleBanner) return null;
  const { id, action } = visibleBanner;
  return { ...BANNER_TEXTS[id], action, onDismiss: () => setDismissedIds([...dismissedIds, id]) };
}
