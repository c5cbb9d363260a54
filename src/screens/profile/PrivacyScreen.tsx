import {PRIVACY_POLICY} from '../../../domain/legal/privacyPolicy';
import {Screen} from '../../components/Screen';
import {LegalSections} from './LegalSections';

export function PrivacyScreen() {
  return (
    <Screen title={PRIVACY_POLICY.title}>
      <LegalSections {...PRIVACY_POLICY} />
    </Screen>
  );
}
