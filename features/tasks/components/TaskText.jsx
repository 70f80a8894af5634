import { Text } from '../../../components/Text';

export function TaskText({ text, isDone }) {
  return (
    <Text
      weight="medium"
      tone={isDone ? 'secondary' : 'text'}
      className={isDone ? 'line-through' : ''}
    >
      {text}
    </Text>
  );
}
