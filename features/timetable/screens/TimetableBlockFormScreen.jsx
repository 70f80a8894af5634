import { useEffect } from 'react';

import { ChoiceField } from '../../../components/forms/ChoiceField';
import { ColorField } from '../../../components/forms/ColorField';
import { DateField } from '../../../components/forms/DateField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { MoreOptions } from '../../../components/forms/MoreOptions';
import { TextField } from '../../../components/forms/TextField';
import { useRecordForm } from '../../../components/forms/useRecordForm';
import { ACCENT_TONES } from '../../../constants/theme';
import { useTimeStore } from '../../../context/AppContext';
import { useShowToast } from '../../../context/ToastContext';
import { useEditedRecord } from '../../../hooks/useEditedRecord';
import { useDispatch } from '../../../hooks/useRecords';
import { t } from '../../../i18n';
import { createRange } from '../../../utils/collections';
import { formatWeekday } from '../../../utils/dayFormat';
import { getWeekdayIndex } from '../../../utils/days';
import { createId } from '../../../utils/ids';
import { deleteTimetableBlock, saveTimetableBlocks } from '../actions';
import { getBlockTone } from '../blocks';
import { ExtraDaysField } from '../components/ExtraDaysField';
import { timetableBlockFormSchema } from '../schema';
import {
  convertEndToPickerTime,
  convertPickerTimeToEnd,
  getDefaultEnd,
  getDefaultStart,
} from '../times';

const DAY_OPTIONS = createRange(7).map((value) => ({
  value,
  label: formatWeekday(value, 'weekdayShort'),
}));

function createBlankBlock(slot, { today, time }) {
  const start = slot?.start ?? getDefaultStart(time);
  return {
    title: '',
    day: slot?.day ?? getWeekdayIndex(today),
    start,
    end: slot?.end ?? getDefaultEnd(start),
    color: ACCENT_TONES[0],
  };
}

function getInitialValues(block) {
  const { title, day, start, end } = block;
  const tone = getBlockTone(block);
  return { title, day, start, end: convertEndToPickerTime(end), tone, extraDays: [] };
}

/** A new block's end follows its start until the user picks it. A picked end is validated again. */
function useEndFollowingStart(form, isNewBlock) {
  useEffect(() => {
    const subscription = form.watch(({ start }, { name }) => {
      if (name !== 'start') return;
      if (isNewBlock && !form.getFieldState('end').isTouched) {
        form.setValue('end', convertEndToPickerTime(getDefaultEnd(start)));
      }
      form.trigger('end');
    });
    return () => subscription.unsubscribe();
  }, [form, isNewBlock]);
}

/** Params: `blockId` to edit a block, or an optional `day`, `start` and `end` for a new one. */
export function TimetableBlockFormScreen({ route: { params } }) {
  const block = useEditedRecord('timetableBlocks', params?.blockId);
  const timeStore = useTimeStore();
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const form = useRecordForm({
    schema: timetableBlockFormSchema,
    initialValues: getInitialValues(block ?? createBlankBlock(params, timeStore.getState())),
  });
  useEndFollowingStart(form, !block);

  function handleSave({ title, day, start, end, tone, extraDays }) {
    // An imported colour is kept until the user picks another.
    const color = block && tone === getBlockTone(block) ? block.color : tone;
    const values = { start, end: convertPickerTimeToEnd(end), title, color };
    const copies = extraDays
      .filter((extraDay) => extraDay !== day)
      .map((extraDay) => ({ id: createId(), day: extraDay, ...values }));
    dispatch(saveTimetableBlocks, [{ id: block?.id ?? createId(), day, ...values }, ...copies]);
    showToast(t('timetable.toasts.saved', { count: copies.length + 1 }));
  }

  function removeBlock() {
    dispatch(deleteTimetableBlock, block.id);
    showToast(t('timetable.toasts.deleted'), {
      onUndo: () => dispatch(saveTimetableBlocks, [block]),
    });
  }

  return (
    <FormScreen
      form={form}
      title={t(block ? 'timetable.form.editTitle' : 'timetable.form.newTitle')}
      saveLabel={t('timetable.form.save')}
      onSave={handleSave}
      deleteLabel={t('timetable.form.delete')}
      onDelete={block && removeBlock}
    >
      <TextField
        name="title"
        label={t('timetable.form.title')}
        placeholder={t('timetable.form.titlePlaceholder')}
        errorMessages={{ required: t('timetable.form.titleRequired') }}
        autoFocus
      />
      <ChoiceField name="day" label={t('timetable.form.day')} options={DAY_OPTIONS} isSegmented />
      <DateField name="start" mode="time" label={t('timetable.form.start')} />
      <DateField
        name="end"
        mode="time"
        label={t('timetable.form.end')}
        hint={t('timetable.form.endHint')}
        errorMessages={{ endAfterStart: t('timetable.form.endAfterStart') }}
      />
      <ColorField name="tone" label={t('timetable.form.color')} />
      <MoreOptions>
        <ExtraDaysField options={DAY_OPTIONS} />
      </MoreOptions>
    </FormScreen>
  );
}
