import {StyleSheet, View} from 'react-native';
import {getLanguageName} from '../../../domain/localization/locale';
import {
  type Language,
  LANGUAGES,
} from '../../../domain/localization/localeSettings';
import {OptionCard} from '../../components/controls/OptionCard';
import {Banner} from '../../components/feedback/Banner';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {usePhoneLocale} from '../../hooks/useAppLocale';
import {useServices} from '../../hooks/useServices';
import {useSubmit} from '../../hooks/useSubmit';
import {useUser} from '../../hooks/useUser';
import {updateUser} from '../../redux/api/userApi';

export function LanguageScreen() {
  const {t} = useLocale();
  const phoneLocale = usePhoneLocale();
  const user = useUser();
  const {firebase} = useServices();
  const {submit, pendingDraft, errorMessage} = useSubmit(
    (changes: {languageChoice: Language | null}) =>
      updateUser(firebase, user.id, changes),
  );
  const {languageChoice} = pendingDraft ?? user;

  return (
    <Screen
      title={t('account.language.title')}
      footer={
        errorMessage && (
          <Banner
            tone="error"
            message={errorMessage}
            maxFontSizeMultiplier={1.4}
          />
        )
      }>
      <View role="radiogroup" style={styles.options}>
        <OptionCard
          title={t('account.language.followPhone')}
          description={getLanguageName(phoneLocale.language)}
          isSelected={!languageChoice}
          onPress={() => submit({languageChoice: null})}
        />
        {LANGUAGES.map(language => (
          <OptionCard
            key={language}
            title={getLanguageName(language)}
            isSelected={language === languageChoice}
            onPress={() => submit({languageChoice: language})}
          />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('account.language.note')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
