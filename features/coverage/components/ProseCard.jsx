import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

/** `text` is plain text, with a blank line between paragraphs. */
export function ProseCard({ title, text }) {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {text.split('\n\n').map((paragraph) => (
        <Text key={paragraph} variant="prose">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
