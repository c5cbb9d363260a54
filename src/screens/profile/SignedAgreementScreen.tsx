import {formatInstant} from '../../../domain/format';
import {AGREEMENT} from '../../../domain/legal/agreement';
import {hasSignedCurrentAgreement} from '../../../domain/user';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {LegalSections} from '../../components/LegalSections';
import {Screen} from '../../components/Screen';
import {useUser} from '../../hooks/useUser';

export function SignedAgreementScreen() {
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
              value={formatInstant(agreementSignedAt, 'dateTime')}
            />
            <DetailRow label="Version" value={agreementVersion} />
          </Card>
        )}
      {!hasSignedCurrentAgreement(user) && (
        <Banner message="The text below is a newer version. We’ll ask you to sign it after your ride." />
      )}
      <LegalSections {...AGREEMENT} />
    </Screen>
  );
}
