import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/controls/Button';
import {
  Illustration,
  useIllustrationWidth,
} from '../../components/illustrations/Illustration';
import {Logo} from '../../components/illustrations/Logo';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {CodeRequestForm} from './CodeRequestForm';

export function SignInScreen() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const illustrationWidth = useIllustrationWidth();

  return (
    <Screen
      footer={
        <CodeRequestForm
          purpose="sign_in"
          label={t('account.signIn.emailLabel')}
          hint={t('account.signIn.emailHint')}
        />
      }>
      <View style={styles.topBar}>
        <Logo size={40} hasWordmark />
        <Button
          variant="link"
          label={t('account.signIn.privacy')}
          onPress={() => navigation.navigate(ScreenName.Privacy)}
        />
      </View>
      <View style={styles.hero}>
        <Illustration name="bike" width={illustrationWidth} />
        <Text role="heading" variant="largeTitle" align="center">
          {t('account.signIn.headline')}
          {'\n'}
          <Text variant="largeTitle" color="primary">
            {t('account.signIn.tagline')}
          </Text>
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
});
