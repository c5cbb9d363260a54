import {PRIVACY_POLICY} from '../../../domain/legal/privacyPolicy';
import {LegalSections} from '../../components/LegalSections';
import {Screen} from '../../components/Screen';

export function PrivacyScreen() {
  return (
    <Screen title={PRIVACY_POLICY.title}>
      <LegalSections {...PRIVACY_POLICY} />
    </Screen>
  );
}
