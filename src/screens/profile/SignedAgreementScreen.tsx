import {getLegalDocument} from '../../../domain/account/legalDocuments';
import {CURRENT_AGREEMENT_VERSION} from '../../../domain/account/user';
import {formatInstant} from '../../../domain/localization/format';
import {getLanguageName} from '../../../domain/localization/locale';
import {Banner} from '../../components/feedback/Banner';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {LegalSections} from '../../components/layout/LegalSections';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useUser} from '../../hooks/useUser';

export function SignedAgreementScreen() {
  const locale = useLocale();
  const {t} = locale;
  const user = useUser();
  const {agreementSignedName, agreementSignedAt, agreementVersion} = user;

  return (
    <Screen title={t('account.agreement.title')}>
      {agreementSignedName !== null &&
        agreementSignedAt !== null &&
        agreementVersion !== null && (
          <Card>
            <DetailRow
              label={t('account.agreement.signedBy')}
              value={agreementSignedName}
            />
            <DetailRow
              label={t('account.agreement.signedOn')}
              value={formatInstant(locale, agreementSignedAt, 'dateTime')}
            />
            <DetailRow
              label={t('account.agreement.signedLanguage')}
              value={getLanguageName(user.agreementLanguage ?? 'en')}
            />
            <DetailRow
              label={t('account.agreement.version')}
              value={agreementVersion}
            />
          </Card>
        )}
      {agreementVersion !== CURRENT_AGREEMENT_VERSION && (
        <Banner message={t('account.agreement.newerVersion')} />
      )}
      <LegalSections {...getLegalDocument(locale, 'agreement')} />
    </Screen>
  );
}
