import { useMemo, useState } from 'react';

import { AmountField } from '../../../components/forms/AmountField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { useShowToast } from '../../../context/ToastContext';
import { useDispatch, useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { t } from '../../../i18n';
import { addMonths } from '../../../utils/days';
import { saveNetWorthSnapshot } from '../actions';
import { useAssetCommands } from '../hooks/useAssetCommands';
import { createSnapshotFormSchema } from '../schema';

/** A month before the earliest snapshot, which suits copying monthly records from newest to oldest. */
function suggestDate(snapshots, today) {
  const earliestDay = snapshots.reduce((day, { date }) => (date < day ? date : day), today);
  return addMonths(earliestDay, -1);
}

/** Params: `date` to correct the snapshot of that day. */
export function SnapshotFormScreen({ route: { params } }) {
  const snapshots = useRecords((records) => records.netWorthSnapshots);
  const today = useToday();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const { removeSnapshot } = useAssetCommands();
  // State, so that the form does not change while it closes after a deletion.
  const [snapshot] = useState(() => snapshots.find(({ date }) => date === params?.date));

  const schema = useMemo(() => {
    const otherDates = snapshots.map(({ date }) => date).filter((date) => date !== snapshot?.date);
    return createSnapshotFormSchema(today, otherDates);
  }, [snapshot, snapshots, today]);
  const form = useRecordForm({
    schema,
    numberFields: { value: 'amount' },
    initialValues: snapshot ?? { date: suggestDate(snapshots, today), value: null },
  });

  function handleSave(values) {
    dispatch(saveNetWorthSnapshot, values, snapshot?.date);
    showToast(t('assets.history.saved'));
  }

  return (
    <FormScreen
      form={form}
      title={t(snapshot ? 'assets.history.editTitle' : 'assets.history.add')}
      saveLabel={t('assets.history.save')}
      onSave={handleSave}
      deleteLabel={t('assets.history.delete')}
      onDelete={snapshot && (() => removeSnapshot(snapshot))}
    >
      <AmountField
        name="value"
        label={t('assets.netWorth')}
        hint={t('assets.history.valueHint')}
        errorMessages={{ required: t('assets.history.valueRequired') }}
        keypad="signed"
        autoFocus
      />
      <DateField
        name="date"
        label={t('assets.history.date')}
        errorMessages={{
          pastDay: t('assets.history.dateNotPast'),
          uniqueDay: t('assets.history.dateTaken'),
        }}
      />
    </FormScreen>
  );
}
