import {EmphasizedText} from '../../components/layout/EmphasizedText';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useUser} from '../../hooks/useUser';
import {CodeRequestForm} from '../auth/CodeRequestForm';

export function ChangeEmailScreen() {
  const {t} = useLocale();
  const {email} = useUser();

  return (
    <Screen title={t('account.changeEmail.title')}>
      <EmphasizedText
        text={t('account.changeEmail.introduction', {email})}
        emphasis={email}
      />
      <CodeRequestForm
        purpose="email_change"
        label={t('account.changeEmail.label')}
        hint={t('account.changeEmail.hint')}
      />
    </Screen>
  );
}
