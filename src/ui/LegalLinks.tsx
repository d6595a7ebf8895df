import type { ReactElement } from 'react';
import { TextButton } from './TextButton';

const LINK_PROPS = { role: 'link', variant: 'footnote', color: 'textPrimary' } as const;

interface LegalLinksProps {
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
}

export function LegalLinks({ onOpenTerms, onOpenPrivacy }: LegalLinksProps): ReactElement {
  return (
    <>
      <TextButton {...LINK_PROPS} label="Terms" onPress={onOpenTerms} />
      <TextButton {...LINK_PROPS} label="Privacy" onPress={onOpenPrivacy} />
    </>
  );
}
