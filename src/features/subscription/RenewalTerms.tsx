import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { openTerms } from '../../state/entitlement/openTerms';
import { AppText } from '../../ui/AppText';
import { LegalLinks } from '../../ui/LegalLinks';
import { TextButton } from '../../ui/TextButton';

const RENEWAL_TERMS = {
  appStore:
    'Billed to your App Store account. Renews automatically at the same price unless canceled at least 24 hours before the period ends. Cancel anytime in your account settings.',
  googlePlay:
    'Billed to your Google Play account. Renews automatically at the same price unless canceled before the period ends. Cancel anytime in Google Play.',
};

export function RenewalTerms({ onRestore }: { onRestore: () => void }): ReactElement {
  const navigation = useNavigation();
  const services = useServices();

  return (
    <View style={styles.terms}>
      <AppText variant="legal" color="textSecondary" isCentered>
        {RENEWAL_TERMS[services.subscriptionStore.vendor]}
      </AppText>
      <View style={styles.links}>
        <TextButton
          label="Restore purchases"
          variant="footnote"
          color="textPrimary"
          onPress={onRestore}
        />
        <LegalLinks
          onOpenTerms={() => openTerms(services)}
          onOpenPrivacy={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: 10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 28 },
});
