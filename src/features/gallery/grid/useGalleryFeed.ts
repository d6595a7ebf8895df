import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Trigger } from '../../../domain/gestures';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../state/StoresContext';
import { createGalleryFeed, type GalleryFeed } from './createGalleryFeed';

/** Keeps the feed current while the Gallery is focused, so a capture costs no Gallery query. */
export function useGalleryFeed(trigger: Trigger | null): GalleryFeed {
  const { system } = useServices();
  const { shots } = useStores();
  const [feed] = useState(() => createGalleryFeed(shots, system.logError));
  const revision = useStore(shots.state, (state) => state.revision);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) void feed.reloadShots(trigger);
  }, [feed, isFocused, revision, trigger]);

  return feed;
}
