import { useMemo } from 'react';

import { useShowToast } from '../../../context/ToastContext';
import { useOpenScreen } from '../../../hooks/useOpenScreen';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { deleteAsset, deleteNetWorthSnapshot, saveAsset, saveNetWorthSnapshot } from '../actions';

/** What the user can do to an asset or a snapshot, with its feedback. The functions keep their identity. */
export function useAssetCommands() {
  const dispatch = useDispatch();
  const openScreen = useOpenScreen();
  const showToast = useShowToast();

  return useMemo(() => {
    const editAsset = (asset) => openScreen('AssetForm', { assetId: asset.id });
    const editSnapshot = ({ date }) => openScreen('NetWorthSnapshotForm', { date });

    function removeAsset(asset) {
      dispatch(deleteAsset, asset.id);
      const message = t(asset.isLiability ? 'assets.liability.deleted' : 'assets.asset.deleted');
      showToast(message, { onUndo: () => dispatch(saveAsset, asset) });
    }

    function removeSnapshot(snapshot) {
      dispatch(deleteNetWorthSnapshot, snapshot.date);
      showToast(t('assets.history.deleted'), {
        onUndo: () => dispatch(saveNetWorthSnapshot, snapshot),
      });
    }

    return { editAsset, removeAsset, editSnapshot, removeSnapshot };
  }, [dispatch, openScreen, showToast]);
}
