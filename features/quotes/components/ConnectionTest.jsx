import { useFocusEffect } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useCallback, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useRecords } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { useSymbolLookup } from '../hooks/useSymbolLookup';
import { selectRequestableSymbols } from '../symbols';

// Listings that every plan covers. A second one serves a user who prices the first manually.
const TEST_SYMBOLS = ['AAPL', 'MSFT'];

function TestResult({ result: { failure, message }, symbol }) {
  if (failure) {
    return (
      <Banner
        title={t('quotes.settings.testFailed')}
        message={failure === 'unauthorized' ? t('quotes.settings.testUnauthorized') : message}
      />
    );
  }
  return (
    <Card role="alert" hasPadding={false}>
      <ListRow
        leading={<IconTile icon={CircleCheck} tone="positive" />}
        title={t('quotes.settings.testPassed')}
        subtitle={t('quotes.settings.testPassedMessage', { symbol })}
      />
    </Card>
  );
}

export function ConnectionTest() {
  const symbol = useRecords(
    ({ holdings }) => selectRequestableSymbols(TEST_SYMBOLS, holdings)[0] ?? TEST_SYMBOLS[0],
  );
  const lookUpSymbol = useSymbolLookup();
  const [isTesting, setIsTesting] = useState(false);
  const [result, setResult] = useState(null);

  // The key may have changed while another screen was in front.
  useFocusEffect(useCallback(() => setResult(null), []));

  async function testConnection() {
    setResult(null);
    setIsTesting(true);
    setResult(await lookUpSymbol(symbol, { shouldBypassCache: true }));
    setIsTesting(false);
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={PlugZap}
        label={t('quotes.settings.test')}
        isBusy={isTesting}
        onPress={testConnection}
      />
      {result ? (
        <TestResult result={result} symbol={symbol} />
      ) : (
        <Text variant="caption" tone="secondary" className="text-center">
          {t('quotes.settings.testNote', { symbol })}
        </Text>
      )}
    </>
  );
}
