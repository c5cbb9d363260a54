import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import IdCard from 'lucide-react-native/icons/id-card';
import Languages from 'lucide-react-native/icons/languages';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Locale} from '../../../domain/localization/locale';
import type {User} from '../../../domain/schemas/user';
import {MenuRow} from '../../components/controls/MenuRow';
import type {BadgeProps} from '../../components/feedback/Badge';
import {Divider} from '../../components/layout/Divider';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import {ScreenName} from '../../routes/screenName';
import {SignOutDialog} from '../auth/SignOutDialog';
import {ProfileCard} from './ProfileCard';

const ID_STATUS_TONES = {
  pending: 'warning',
  verified: 'success',
  rejected: 'error',
} as const;

export function ProfileScreen() {
  const locale = useLocale();
  const {t} = locale;
  const user = useUser();
  const {navigate} = useAppNavigation();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen title={t('account.profile.title')} contentStyle={styles.content}>
      <ProfileCard
        user={user}
        onPress={() => navigate(ScreenName.EditProfile)}
      />
      <View>
        <MenuRow
          icon={IdCard}
          label={t('account.idCheck.title')}
          badge={getIdStatusBadge(locale, user)}
          onPress={() => navigate(ScreenName.IdVerification)}
        />
        <MenuRow
          icon={CreditCard}
          label={t('account.profile.paymentMethods')}
          onPress={() => navigate(ScreenName.PaymentMethods)}
        />
        <MenuRow
          icon={ReceiptText}
          label={t('account.billingDetails.title')}
          onPress={() => navigate(ScreenName.BillingDetails)}
        />
        <MenuRow
          icon={Bell}
          label={t('account.notificationSettings.title')}
          onPress={() => navigate(ScreenName.NotificationSettings)}
        />
        <MenuRow
          icon={Languages}
          label={t('account.language.title')}
          onPress={() => navigate(ScreenName.Language)}
        />
        <MenuRow
          icon={LifeBuoy}
          label={t('account.profile.support')}
          onPress={() => navigate(ScreenName.Tickets)}
        />
      </View>
      <Divider />
      <View>
        <MenuRow
          icon={ShieldCheck}
          label={t('account.safety.tipsTitle')}
          onPress={() => navigate(ScreenName.SafetyTips)}
        />
        <MenuRow
          icon={FileText}
          label={t('account.agreement.title')}
          onPress={() => navigate(ScreenName.SignedAgreement)}
        />
        <MenuRow
          icon={Lock}
          label={t('account.profile.privacy')}
          onPress={() => navigate(ScreenName.Privacy)}
        />
      </View>
      <Divider />
      <View>
        <MenuRow
          icon={LogOut}
          label={t('account.signOut.action')}
          onPress={() => setIsSignOutVisible(true)}
        />
        <MenuRow
          icon={Trash}
          label={t('account.deletion.title')}
          isDestructive
          onPress={() => navigate(ScreenName.DeleteAccount)}
        />
      </View>
      <SignOutDialog
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}

function getIdStatusBadge({t}: Locale, {idStatus}: User): BadgeProps | null {
  return idStatus === 'none'
    ? null
    : {
        label: t(`account.idCheck.${idStatus}.badge`),
        tone: ID_STATUS_TONES[idStatus],
      };
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
