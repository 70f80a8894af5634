import { View } from 'react-native';

import { RowCard } from '../../../components/RowCard';
import { Text } from '../../../components/Text';

function RiskRow({ risk }) {
  const [title, explanation] = risk.split('\n');
  return (
    <View className="gap-1 p-4">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="prose">{explanation}</Text>
    </View>
  );
}

/** Each of `risks` is a title and an explanation, on two lines. */
export function RiskList({ risks }) {
  return (
    <RowCard>
      {risks.map((risk) => (
        <RiskRow key={risk} risk={risk} />
      ))}
    </RowCard>
  );
}
