import { PRIVACY_POLICY_HTML } from '../../../content/legal/privacyPolicy';
import { TERMS_HTML } from '../../../content/legal/terms';
import { t } from '../../../i18n';
import { LegalDocument } from '../components/LegalDocument';

export function PrivacyPolicyScreen() {
  return <LegalDocument title={t('legal.privacy')} bodyHtml={PRIVACY_POLICY_HTML} />;
}

export function TermsScreen() {
  return <LegalDocument title={t('legal.terms')} bodyHtml={TERMS_HTML} />;
}
