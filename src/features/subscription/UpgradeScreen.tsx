import { useIsFocused, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { useRestorePurchases } from '../../state/entitlement/useRestorePurchases';
import { useIsPremium } from '../../state/settings/useSettings';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/IconButton';
import { ScreenToast } from '../../ui/ScreenToast';
import { STORE_NOTICES } from '../../ui/subscriptionLabels';
import { margins } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { useScreenLayout } from '../../ui/useScreenLayout';
import { BenefitList } from './BenefitList';
import { PlanPicker } from './PlanPicker';
import { PurchaseButton } from './PurchaseButton';
import { PurchaseNotice } from './PurchaseNotice';
import { RenewalTerms } from './RenewalTerms';
import { UpgradeArtwork } from './UpgradeArtwork';
import { useUpgradeFlow } from './useUpgradeFlow';

export function UpgradeScreen(): ReactElement {
  const navigation = useNavigation();
  const { announce } = useServices().accessibility;
  const { insets, isCompact, isLargeText } = useScreenLayout();
  const [toast, showToast] = useToast();
  const flow = useUpgradeFlow();
  const { isRestoring, restorePurchases } = useRestorePurchases((outcome) =>
    showToast(STORE_NOTICES[outcome]),
  );

  // Premium can come from a purchase, a restore or a late approval.
  const isPremium = useIsPremium();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && isPremium) navigation.goBack();
  }, [isFocused, isPremium, navigation]);

  const { status } = flow;
  const hasNotice = status === 'unavailable' || status === 'pending' || status === 'refused';
  const renewalTerms = <RenewalTerms onRestore={restorePurchases} />;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView
        alwaysBounceVertical={false}
        style={isLargeText && styles.belowCloseButton}
        contentContainerStyle={[styles.content, !isLargeText && styles.besideCloseButton]}
      >
        {!isCompact && !isLargeText && <UpgradeArtwork />}
        <AppText variant="label" weight="semiBold" color="accent" isCentered>
          Premium
        </AppText>
        <AppText role="heading" variant="largeTitle" isCentered style={styles.title}>
          Do more,{isLargeText ? '\n' : ' '}hands-free
        </AppText>
        <BenefitList />
        {!hasNotice && <PlanPicker flow={flow} />}
        {isLargeText && renewalTerms}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
        {hasNotice && <PurchaseNotice status={status} />}
        <View style={[styles.button, isLargeText && toast && styles.behindToast]}>
          <PurchaseButton
            flow={flow}
            isRestoring={isRestoring}
            onDone={() => navigation.goBack()}
          />
        </View>
        {!isLargeText && <View style={toast && styles.behindToast}>{renewalTerms}</View>}
      </View>
      <View style={[styles.closeButton, { top: insets.top + 4 }]}>
        <IconButton glyph={X} label="Close" onPress={() => navigation.goBack()} />
      </View>
      <ScreenToast
        content={toast}
        bottomOffset={insets.bottom - margins.list}
        onAnnounce={announce}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: margins.list },
  besideCloseButton: { paddingTop: 35 },
  belowCloseButton: { marginTop: 56 },
  title: { marginTop: 4 },
  footer: { paddingHorizontal: margins.list },
  button: { marginTop: 12 },
  behindToast: { opacity: 0, pointerEvents: 'none' },
  closeButton: { position: 'absolute', left: margins.list },
});
