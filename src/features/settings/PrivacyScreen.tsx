import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Images from 'lucide-react-native/icons/images';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shapes from 'lucide-react-native/icons/shapes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { AppText } from '../../ui/AppText';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { margins } from '../../ui/theme';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { SettingsRow } from './list/SettingsRow';
import { SettingsSection } from './list/SettingsSection';

const BACKUP_NOTES = {
  appStore: 'Your own device backup and iCloud Photos can include your shots, if you use them.',
  googlePlay:
    'This app is left out of Android backups. A photo backup app that you use can include the copies in your library.',
};

export function PrivacyScreen(): ReactElement {
  const navigation = useNavigation();
  const { vendor } = useServices().subscriptionStore;
  const { insets } = useScreenLayout();

  return (
    <View style={styles.screen}>
      <ScreenHeader title="Privacy" isModal onBack={() => navigation.goBack()} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        <AppText variant="title" isCentered>
          {'No account. No uploads.\nNo data collected.'}
        </AppText>
        <SettingsSection title="Your data">
          <SettingsRow
            glyph={Smartphone}
            title="Camera and microphone"
            subtitle="Gestures and sounds are checked on your phone. Only the shots you take are kept."
          />
          <SettingsRow
            glyph={Images}
            title="Photos and videos"
            subtitle="They stay in this app and your photo library, unless you share them."
          />
          <SettingsRow glyph={Cloud} title="Backups" subtitle={BACKUP_NOTES[vendor]} />
          <SettingsRow
            glyph={CreditCard}
            title="Purchases"
            subtitle="The app goes online only to ask the store about Premium. It never sees your payment details."
          />
        </SettingsSection>
        <SettingsSection title="Credits">
          <SettingsRow
            glyph={ScanFace}
            title="MediaPipe models"
            subtitle="By Google, modified. Apache License 2.0"
          />
          <SettingsRow glyph={Type} title="Geist typeface" subtitle="SIL Open Font License 1.1" />
          <SettingsRow glyph={Shapes} title="Lucide icons" subtitle="ISC License" />
        </SettingsSection>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 24, paddingHorizontal: margins.list, paddingTop: 12 },
});
