import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {formatPhone} from '../../../domain/account/contactInfo';
import type {User} from '../../../domain/schemas/user';
import {Card} from '../../components/layout/Card';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, sizes, spacing} from '../../constants/theme';

const AVATAR_SIZE = 56;

interface ProfileCardProps {
  user: User;
  onPress(): void;
}

export function ProfileCard({user, onPress}: ProfileCardProps) {
  const {t} = useLocale();
  return (
    <Card
      accessibilityLabel={t('account.profile.editLabel', {
        name: user.name,
        email: user.email,
      })}
      style={styles.card}
      onPress={onPress}>
      <View style={styles.avatar}>
        <Text variant="title" color="onPrimary" allowFontScaling={false}>
          {getInitials(user.name)}
        </Text>
      </View>
      <View style={styles.details}>
        <Text variant="heading" numberOfLines={2}>
          {user.name}
        </Text>
        <Text color="textSecondary" numberOfLines={1}>
          {user.email}
        </Text>
        {user.phone && (
          <Text color="textSecondary">{formatPhone(user.phone)}</Text>
        )}
      </View>
      <ChevronRight color={colors.primary} size={sizes.icon} />
    </Card>
  );
}

function getInitials(name: string): string {
  // Array.from splits by code point, so a character outside the BMP stays whole.
  const [first, ...others] = name.split(' ').map(word => Array.from(word)[0]);
  return [first, others.at(-1)].join('').toUpperCase();
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  details: {flex: 1},
});
