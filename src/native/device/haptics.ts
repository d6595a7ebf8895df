import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import type { HapticPattern, Haptics } from '../../services/device';
import { runLogged } from '../logError';

const PATTERN_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Medium),
  selection: selectionAsync,
};

export const haptics: Haptics = {
  play: (pattern) => void runLogged(`playHaptic(${pattern})`, PATTERN_PLAYERS[pattern]),
};
