import { Stat, StatRow } from '../../../components/Stat';
import { Text } from '../../../components/Text';
import { useFormatter } from '../../../context/FormatterContext';
import { t } from '../../../i18n';
import { formatPosition } from '../holdingFormat';
import { PreviewPanel } from './PreviewPanel';

/** `holding` before and after `changes`, which is null until the form holds a valid trade. */
export function TradePreview({ holding, changes }) {
  const formatter = useFormatter();
  return (
    <PreviewPanel>
      <StatRow>
        <Stat label={t('portfolio.trade.before')}>
          <Text weight="semibold">{formatPosition(holding, formatter)}</Text>
        </Stat>
        {changes && (
          <Stat label={t('portfolio.trade.after')}>
            <Text weight="semibold">
              {changes.shares === 0
                ? t('portfolio.trade.nothingLeft')
                : formatPosition({ ...holding, ...changes }, formatter)}
            </Text>
          </Stat>
        )}
      </StatRow>
    </PreviewPanel>
  );
}
