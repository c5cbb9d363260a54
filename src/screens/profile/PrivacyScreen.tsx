import {getLegalDocument} from '../../../domain/account/legalDocuments';
import {LegalSections} from '../../components/layout/LegalSections';
import {Screen} from '../../components/layout/Screen';
import {useLocale} from '../../components/useLocale';

export function PrivacyScreen() {
  const policy = getLegalDocument(useLocale(), 'privacy');
  return (
    <Screen title={policy.title}>
      <LegalSections {...policy} />
    </Screen>
  );
}
