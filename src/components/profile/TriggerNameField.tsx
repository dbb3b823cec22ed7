import { MAX_TRIGGER_NAME_LENGTH } from '@gallwise/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../kit';
import { splitTriggerNames } from './triggerNames';

type TriggerNameInput = {
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  /** Returns the typed names, or shows an error and returns null. */
  readNames: (options: { isRequired: boolean }) => string[] | null;
};

export function useTriggerNameInput(): TriggerNameInput {
  const { t } = useTranslation();
  const [{ text, error }, setState] = useState<{ text: string; error?: string }>({ text: '' });
  return {
    text,
    error,
    setText: (nextText) => setState({ text: nextText }),
    readNames: ({ isRequired }) => {
      const names = splitTriggerNames(text);
      const isTooLong = names.some((name) => name.length > MAX_TRIGGER_NAME_LENGTH);
      if (!isTooLong && (names.length > 0 || !isRequired)) return names;
      setState({
        text,
        error: isTooLong
          ? t('onboarding.triggers.tooLong', { length: MAX_TRIGGER_NAME_LENGTH })
          : t('onboarding.triggers.empty'),
      });
      return null;
    },
  };
}

type TriggerNameFieldProps = {
  input: TriggerNameInput;
  /** Clears `input` once the names are kept. */ onAdd: (names: string[]) => unknown;
};

export function TriggerNameField({ input, onAdd }: TriggerNameFieldProps): ReactNode {
  const { t } = useTranslation();
  function addNames(): unknown {
    const names = input.readNames({ isRequired: true });
    return names && onAdd(names);
  }
  return (
    <TextField
      label={t('onboarding.triggers.addOwn')}
      placeholder={t('onboarding.triggers.placeholder')}
      value={input.text}
      error={input.error}
      onChangeText={input.setText}
      onSubmitEditing={addNames}
      autoCapitalize="none"
      enterKeyHint="done"
      trailing={<Button variant="ghost" isCompact label={t('common.add')} onPress={addNames} />}
    />
  );
}
