import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Settings2 from 'lucide-react-native/icons/settings-2';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Fade } from '../ui/Fade';
import { Icon, type Glyph } from '../ui/Icon';
import { Overlay } from '../ui/Overlay';
import { PressableScale } from '../ui/PressableScale';
import { TabBarAppearanceContext, type TabBarVariant } from '../ui/TabBarContext';
import { colors, maxFontScales, type ColorName } from '../ui/theme';
import {
  TAB_BAR_SIZE,
  TAB_COLUMN_PADDING,
  TAB_COLUMN_WIDTH,
  useScreenLayout,
} from '../ui/useScreenLayout';
import type { TabParamList } from './routes';

const TABS: { name: keyof TabParamList; glyph: Glyph }[] = [
  { name: 'Camera', glyph: Camera },
  { name: 'Gallery', glyph: Images },
  { name: 'Settings', glyph: Settings2 },
];

function getTabColor(variant: TabBarVariant, isSelected: boolean): ColorName {
  if (variant === 'light') return isSelected ? 'textInverse' : 'textInverseMuted';
  if (isSelected) return 'accent';
  return variant === 'transparent' ? 'textPrimary' : 'textSecondary';
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { variant, edge } = useContext(TabBarAppearanceContext);
  const { insets, tabBarHeight } = useScreenLayout();
  const frameStyle =
    edge === 'bottom'
      ? { left: 0, right: 0, height: tabBarHeight }
      : { top: 0, [edge]: insets[edge], width: TAB_COLUMN_WIDTH };

  function selectTab(name: string, index: number): void {
    // A nested stack listens to this event, and returns to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(name);
  }

  const tabs = TABS.map(({ name, glyph }, index) => {
    const isSelected = index === state.index;
    const color = getTabColor(variant, isSelected);
    return (
      <PressableScale
        key={name}
        role="tab"
        aria-label={name}
        aria-selected={isSelected}
        // iOS has no trait for the tab role.
        accessibilityHint={`Tab ${index + 1} of ${TABS.length}`}
        onPress={() => selectTab(name, index)}
        style={styles.tab}
      >
        <Icon glyph={glyph} color={color} strokeWidth={isSelected ? 2 : 1.75} />
        <AppText
          variant="caption"
          color={color}
          weight={isSelected ? 'semiBold' : 'medium'}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {name}
        </AppText>
      </PressableScale>
    );
  });

  return (
    <Fade style={[styles.frame, frameStyle]}>
      {variant !== 'hidden' && (
        <>
          {variant === 'standard' && <Overlay variant="bar" style={styles.background} />}
          <View role="tablist" style={edge === 'bottom' ? styles.row : styles.column}>
            {tabs}
          </View>
        </>
      )}
    </Fade>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', bottom: 0 },
  background: {
    ...StyleSheet.absoluteFill,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  row: { flexDirection: 'row', height: TAB_BAR_SIZE },
  column: { flex: 1, paddingVertical: TAB_COLUMN_PADDING },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
