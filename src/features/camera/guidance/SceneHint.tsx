import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Sun from 'lucide-react-native/icons/sun';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useStoredSettings } from '../../../state/settings/useSettings';
import { useStores } from '../../../state/StoresContext';
import { Button } from '../../../ui/Button';
import { TRIGGER_GLYPHS } from '../../../ui/triggerGlyphs';
import { TRIGGER_LABELS, TRIGGER_PROMPTS } from '../../../ui/triggerLabels';
import { HintCard } from './HintCard';
import type { Hint } from './hints';

function DarknessHint(): ReactElement {
  const { settings } = useStores();
  if (useStoredSettings().screenLightOn) {
    return <HintCard glyph={Moon} title="Too dark" detail="Add more light" isHorizontal />;
  }
  return (
    <HintCard glyph={Moon} title="Too dark" isHorizontal>
      <Button
        label="Turn on screen light"
        glyph={Sun}
        onPress={() => settings.updateSettings({ screenLightOn: true })}
      />
    </HintCard>
  );
}

function MissingVideoTriggerHint(): ReactElement {
  const { settings } = useStores();
  return (
    <HintCard glyph={Video} title="No trigger" detail="starts a video yet" isHorizontal>
      <Button
        label="Use thumbs up"
        glyph={TRIGGER_GLYPHS.thumbsUp}
        onPress={() => settings.updateBinding('thumbsUp', { enabled: true, action: 'toggleVideo' })}
      />
    </HintCard>
  );
}

export function SceneHint({ hint }: { hint: Hint }): ReactElement {
  switch (hint.type) {
    case 'tooDark':
      return <DarknessHint />;
    case 'noSubject':
      return <HintCard glyph={ScanFace} glyphColor="textPrimary" title="Step into frame" />;
    case 'tooFar':
      return (
        <HintCard
          glyph={hint.gesture ? TRIGGER_GLYPHS[hint.gesture] : ScanFace}
          detail="Too far to see a blink."
          title={hint.gesture ? `${TRIGGER_PROMPTS[hint.gesture]}.` : 'Come closer.'}
        />
      );
    case 'videoStart':
      if (!hint.gesture) return <MissingVideoTriggerHint />;
      return (
        <HintCard
          glyph={TRIGGER_GLYPHS[hint.gesture]}
          title={TRIGGER_LABELS[hint.gesture]}
          detail="to start"
          isHorizontal
        />
      );
  }
}
