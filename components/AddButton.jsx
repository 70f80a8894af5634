import Plus from 'lucide-react-native/icons/plus';

import { IconButton } from './IconButton';

/** The main action in a screen's header. */
export function AddButton({ label, onPress }) {
  return <IconButton icon={Plus} variant="primary" label={label} onPress={onPress} />;
}
