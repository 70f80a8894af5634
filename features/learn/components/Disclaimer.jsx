import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

export function Disclaimer({ section }) {
  return (
    <Text variant="caption" tone="secondary" className="px-1 pt-1">
      {t(`learn.sections.${section}.source`)} {t('learn.disclaimer')}
    </Text>
  );
}
