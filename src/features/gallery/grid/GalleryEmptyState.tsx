import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import type { Trigger } from '../../../domain/gestures';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';

const TRIGGER_PHRASES: Record<Trigger, string> = {
  blink: 'a blink',
  openPalm: 'an open palm',
  nod: 'a nod',
  headShake: 'a head shake',
  thumbsUp: 'a thumbs up',
  whistle: 'a whistle',
  clap: 'a clap',
  manual: 'the shutter',
};

interface GalleryEmptyStateProps {
  /** The filter that matches nothing, or null when there are no shots at all. */
  trigger: Trigger | null;
  onClearFilter: () => void;
}

export function GalleryEmptyState({
  trigger,
  onClearFilter,
}: GalleryEmptyStateProps): ReactElement {
  const navigation = useNavigation();

  if (trigger) {
    return (
      <EmptyState
        glyph={TRIGGER_GLYPHS[trigger]}
        title={`No shots taken\nwith ${TRIGGER_PHRASES[trigger]} yet.`}
      >
        <Button label="Show all shots" variant="secondary" onPress={onClearFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState glyph={TRIGGER_GLYPHS.blink} title="No shots yet — prop up your phone and blink.">
      <Button label="Open Camera" glyph={Camera} onPress={() => navigation.navigate('Camera')} />
    </EmptyState>
  );
}
