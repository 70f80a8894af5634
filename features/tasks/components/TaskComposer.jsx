import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { MAX_TEXT_LENGTH } from '../../../constants/limits';
import { t } from '../../../i18n';

/** The inline field for a new task. `notice` shows below it until the next task is typed. */
export function TaskComposer({ inputRef, notice, onAdd, onBlur }) {
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > MAX_TEXT_LENGTH;

  // Android's back button hides the keyboard but keeps the focus, so focus() would not reopen it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, [inputRef]);

  function submitDraft() {
    if (text === '') {
      inputRef.current.blur();
    } else if (!isTooLong) {
      onAdd(text);
      setDraft('');
      inputRef.current.focus();
    }
  }

  return (
    <>
      <View className="min-h-14 flex-row items-center pr-1.5">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="w-[54px] justify-center self-stretch pl-[18px] active:opacity-60"
          onPress={() => inputRef.current.focus()}
        >
          <Icon icon={Plus} tone="primary" size={22} strokeWidth={2.2} />
        </Pressable>
        <Input
          ref={inputRef}
          aria-label={t('tasks.composer.label')}
          placeholder={t('tasks.add')}
          value={draft}
          onChangeText={setDraft}
          enterKeyHint="done"
          blurOnSubmit={false}
          onSubmitEditing={submitDraft}
          onBlur={onBlur}
        />
        {text !== '' && (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('tasks.composer.submit')}
            className="ml-2"
            onPress={submitDraft}
          />
        )}
      </View>
      {isTooLong && (
        <Text role="alert" variant="caption" weight="medium" tone="negative" className="px-4 pb-3">
          {t('validation.maxLength', { max: MAX_TEXT_LENGTH })}
        </Text>
      )}
      {Boolean(notice) && text === '' && (
        <Text variant="caption" tone="secondary" className="px-4 pb-3">
          {notice}
        </Text>
      )}
    </>
  );
}
