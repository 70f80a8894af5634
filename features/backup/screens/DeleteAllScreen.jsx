import Share from 'lucide-react-native/icons/share';

import { Button } from '../../../components/Button';
import { DetailScreen } from '../../../components/screen/DetailScreen';
import { useShowToast } from '../../../context/ToastContext';
import { t } from '../../../i18n';
import { DeleteAllPanel } from '../components/DeleteAllPanel';

export function DeleteAllScreen({ navigation }) {
  const showToast = useShowToast();

  function handleDeleted() {
    // A reset remounts every section, which discards its search text and selection.
    navigation.reset({ routes: [{ name: 'Main' }] });
    showToast(t('backup.deleteAll.done'));
  }

  return (
    <DetailScreen title={t('backup.deleteAll.title')}>
      <DeleteAllPanel onDeleted={handleDeleted}>
        <Button
          variant="tinted"
          isCompact
          icon={Share}
          label={t('backup.deleteAll.exportFirst')}
          className="mt-1"
          onPress={() => navigation.navigate('Export')}
        />
      </DeleteAllPanel>
    </DetailScreen>
  );
}
