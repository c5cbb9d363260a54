import {getLegalDocument} from '../../../domain/account/legalDocuments';
import {hasSignedCurrentAgreement} from '../../../domain/account/user';
import {formatInstant} from '../../../domain/localization/format';
import {Banner} from '../../components/feedback/Banner';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {LegalSections} from '../../components/layout/LegalSections';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';
import {useUser} from '../../hooks/useUser';

export function SignedAgreementScreen() {
  const locale = useLocale();
  const user = useUser();
  const {agreementSignedName, agreementSignedAt, agreementVersion} = user;

  return (
    <Screen title="Rental agreement">
      {agreementSignedName !== null &&
        agreementSignedAt !== null &&
        agreementVersion !== null && (
          <Card>
            <DetailRow label="Signed by" value={agreementSignedName} />
            <DetailRow
              label="Signed on"
              value={formatInstant(locale, agreementSignedAt, 'dateTime')}
            />
            <DetailRow label="Version" value={agreementVersion} />
          </Card>
        )}
      {!hasSignedCurrentAgreement(user) && (
        <Banner message="The text below is a newer version. We’ll ask you to sign it after your ride." />
      )}
      <LegalSections {...getLegalDocument(locale, 'agreement')} />
    </Screen>
  );
}
