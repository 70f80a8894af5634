import { findCompany } from './companies';
import { INDUSTRIES } from '../../constants/industries';
import { ACCENT_TONES } from '../../constants/theme';
import { t } from '../../i18n';
import { getAccentTone } from '../../utils/colors';

export const OTHER_INDUSTRY = 'Other';

const INDUSTRIES_BY_LOWER_CASE = new Map(
  INDUSTRIES.map((industry) => [industry.toLowerCase(), industry]),
);

/** Maps stored text to its entry in INDUSTRIES, and blank text to Other. Other text is kept. */
export function resolveIndustry(industry) {
  const name = industry.trim() || OTHER_INDUSTRY;
  return INDUSTRIES_BY_LOWER_CASE.get(name.toLowerCase()) ?? name;
}

export function formatIndustry(industry) {
  const name = resolveIndustry(industry);
  return INDUSTRIES.includes(name) ? t(`research.industries.${name}`) : name;
}

export function getIndustryTone(industry) {
  const index = INDUSTRIES.indexOf(industry);
  return index < 0 ? getAccentTone(industry) : ACCENT_TONES[index % ACCENT_TONES.length];
}

/** `[{ value, label }]` of INDUSTRIES, plus `currentIndustry` when an import brought another. */
export function listIndustryOptions(currentIndustry) {
  const industries = new Set([...INDUSTRIES, resolveIndustry(currentIndustry)]);
  return [...industries].map((value) => ({ value, label: formatIndustry(value) }));
}

/** The industry that the user already chose for `symbol`, else its bundled sector, else Other. */
export function suggestIndustry({ watchItems, researchNotes }, symbol) {
  const record = [...watchItems, ...researchNotes].find(
    (candidate) => candidate.symbol !== null && candidate.symbol === symbol,
  );
  return resolveIndustry(record?.industry ?? findCompany(symbol)?.sector ?? OTHER_INDUSTRY);
}
