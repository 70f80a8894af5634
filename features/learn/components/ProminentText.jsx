import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';

/** `title` and `subtitle` cap their scale, which leaves them smaller than enlarged body text. */
export function ProminentText({ variant, ...textProps }) {
  const { isLargeText } = useTheme();
  return <Text variant={isLargeText ? 'heading' : variant} weight="bold" {...textProps} />;
}
