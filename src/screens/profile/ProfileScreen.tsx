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

const ID_STATUS_BADGES: Record<User['idStatus'], BadgeProps | null> = {
  none: null,
  pending: {label: 'In review', tone: 'warning'},
  verified: {label: 'Verified', tone: 'success'},
  rejected: {label: 'Try again', tone: 'error'},
};

export function ProfileScreen() {
  const {t} = useLocale();
  const user = useUser();
  const {navigate} = useAppNavigation();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  return (
    <Screen title="Profile" contentStyle={styles.content}>
      <ProfileCard
        user={user}
        onPress={() => navigate(ScreenName.EditProfile)}
      />
      <View>
        <MenuRow
          icon={IdCard}
          label="ID verification"
          badge={ID_STATUS_BADGES[user.idStatus]}
          onPress={() => navigate(ScreenName.IdVerification)}
        />
        <MenuRow
          icon={CreditCard}
          label="Payment methods"
          onPress={() => navigate(ScreenName.PaymentMethods)}
        />
        <MenuRow
          icon={ReceiptText}
          label="Billing details"
          onPress={() => navigate(ScreenName.BillingDetails)}
        />
        <MenuRow
          icon={Bell}
          label="Notifications"
          onPress={() => navigate(ScreenName.NotificationSettings)}
        />
        <MenuRow
          icon={Languages}
          label={t('account.language.title')}
          onPress={() => navigate(ScreenName.Language)}
        />
        <MenuRow
          icon={LifeBuoy}
          label="Support"
          onPress={() => navigate(ScreenName.Tickets)}
        />
      </View>
      <Divider />
      <View>
        <MenuRow
          icon={ShieldCheck}
          label="Safety tips"
          onPress={() => navigate(ScreenName.SafetyTips)}
        />
        <MenuRow
          icon={FileText}
          label="Rental agreement"
          onPress={() => navigate(ScreenName.SignedAgreement)}
        />
        <MenuRow
          icon={Lock}
          label="Privacy"
          onPress={() => navigate(ScreenName.Privacy)}
        />
      </View>
      <Divider />
      <View>
        <MenuRow
          icon={LogOut}
          label="Sign out"
          onPress={() => setIsSignOutVisible(true)}
        />
        <MenuRow
          icon={Trash}
          label="Delete account"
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

const styles = StyleSheet.create({
  content: {gap: spacing.sm},
});
