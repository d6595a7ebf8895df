import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../services/ServicesContext';
import { openTerms } from '../../../state/entitlement/openTerms';
import { AppText } from '../../../ui/AppText';
import { Icon } from '../../../ui/Icon';
import { LegalLinks } from '../../../ui/LegalLinks';

export function SettingsFooter(): ReactElement {
  const navigation = useNavigation();
  const services = useServices();

  return (
    <View style={styles.footer}>
      <Icon glyph={ShieldCheck} size={22} color="textSecondary" />
      <AppText variant="footnote" color="textSecondary" isCentered style={styles.privacyNote}>
        No account. No uploads. No data collected.
      </AppText>
      <View style={styles.links}>
        <LegalLinks
          onOpenTerms={() => openTerms(services)}
          onOpenPrivacy={() => navigation.navigate('Privacy')}
        />
        <AppText variant="footnote" color="textSecondary">
          Version {services.system.appVersion}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingVertical: 4 },
  privacyNote: { marginTop: 8 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 22,
  },
});
