import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { TRIGGER_GLYPHS } from '../../ui/triggerGlyphs';

const BENEFITS = [
  { glyph: Video, title: 'Hands-free video', detail: 'Start and stop with a gesture' },
  {
    glyph: TRIGGER_GLYPHS.clap,
    title: 'All seven triggers',
    detail: 'Adds nod, head shake, thumbs up, whistle, clap',
  },
  { glyph: Timer, title: 'Your own countdown', detail: 'Anywhere from 1 to 10 seconds' },
  { glyph: Route, title: 'Trigger map', detail: 'Choose what each trigger does' },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ glyph, title, detail }) => (
        <View key={title} accessible style={styles.benefit}>
          <Icon glyph={glyph} color="accent" />
          <View style={styles.text}>
            <AppText variant="label" weight="semiBold">
              {title}
            </AppText>
            <AppText variant="footnote" color="textSecondary">
              {detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 12, paddingVertical: 22, paddingLeft: 14 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
});
