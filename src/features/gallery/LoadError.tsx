import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function LoadError({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <EmptyState glyph={TriangleAlert} title={'Couldn’t load your shots.\nNothing was deleted.'}>
      <Button label="Try again" glyph={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
