import Plus from 'lucide-react-native/icons/plus';

import { t } from '../i18n';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** The empty state of a dashboard card. `addLabel` names the action for screen readers. */
export function PromptCard({ icon, tone, title, message, addLabel, onAdd }) {
  return (
    <Card hasPadding={false} className="mt-3 py-1.5">
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={message}
        trailing={
          <Button
            variant="tinted"
            isCompact
            icon={Plus}
            label={t('common.add')}
            aria-label={addLabel}
            onPress={onAdd}
          />
        }
      />
    </Card>
  );
}
