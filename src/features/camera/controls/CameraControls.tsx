import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fade } from '../../../ui/Fade';
import { TAB_COLUMN_PADDING } from '../../../ui/useScreenLayout';
import { getBoxStyle, LEADING_ALIGNMENTS } from '../cameraLayout';
import type { ViewfinderState } from '../ViewfinderState';
import { BurstButton, BurstPicker } from './BurstControls';
import { LatestShotButton } from './LatestShotButton';
import { ModeRow } from './ModeRow';
import { ShutterButton } from './ShutterButton';

export function CameraControls({ actor, view, layout, hasModeRow }: ViewfinderState): ReactElement {
  const [isBurstPickerOpen, setIsBurstPickerOpen] = useState(false);
  const hasBurstButton = !view.isBusy && view.outputKind === 'photo';
  if (isBurstPickerOpen && !hasBurstButton) setIsBurstPickerOpen(false);

  const modeRowStyle = [
    getBoxStyle(layout.modeRow),
    { alignItems: LEADING_ALIGNMENTS[layout.controlEdge], justifyContent: 'flex-end' } as const,
  ];
  const shutterRowStyle = [
    getBoxStyle(layout.shutterRow),
    layout.screen.isLandscape ? styles.column : styles.row,
  ];

  return (
    <>
      <Fade style={modeRowStyle}>{hasModeRow && !isBurstPickerOpen && <ModeRow />}</Fade>
      <Fade style={modeRowStyle}>
        {isBurstPickerOpen && <BurstPicker onSelect={() => setIsBurstPickerOpen(false)} />}
      </Fade>
      <Fade style={shutterRowStyle}>
        {view.phase !== 'cooldown' && (
          <>
            <View style={styles.cell}>
              <Fade>{!view.isBusy && <LatestShotButton />}</Fade>
            </View>
            <View style={styles.cell}>
              <ShutterButton
                view={view}
                isOnLight={layout.isScreenLightOn}
                onPress={() => actor.send({ type: 'shutterPressed' })}
              />
            </View>
            <View style={styles.cell}>
              <Fade>
                {hasBurstButton && (
                  <BurstButton
                    isExpanded={isBurstPickerOpen}
                    onPress={() => setIsBurstPickerOpen(!isBurstPickerOpen)}
                  />
                )}
              </Fade>
            </View>
          </>
        )}
      </Fade>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column-reverse', paddingVertical: TAB_COLUMN_PADDING },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
