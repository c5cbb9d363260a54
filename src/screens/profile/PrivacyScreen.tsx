import {PRIVACY_POLICY} from '../../../domain/account/privacyPolicy';
import {LegalSections} from '../../components/layout/LegalSections';
import {Screen} from '../../components/layout/Screen';

export function PrivacyScreen() {
  return (
    <Screen title={PRIVACY_POLICY.title}>
      <LegalSections {...PRIVACY_POLICY} />
    </Screen>
  );
}
