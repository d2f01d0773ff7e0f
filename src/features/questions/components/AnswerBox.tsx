import { useReloadGuard } from '@/components/form/useReloadGuard';
import { Text } from '@/components/Text';
import { TextBox } from '@/components/TextBox';
import { messageOf, toast } from '@/components/toast';
import { formatAnswer } from '@domain/questions/formatAnswer';
import type { Question } from '@domain/records/questionSet';
import { parseOrRefuse } from '@domain/Refusal';
import { typedNumber } from '@domain/text/typedFields';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

interface Props {
  question: Question;
  value: string;
  onAnswer(value: string): Promise<void>;
}

/** Saves on Enter, and whenever the box, its tab or the app is left, so a call needs no Save. */
export function AnswerBox({ question: { text, type }, value, onAnswer }: Props) {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const unsaved = useRef<string>(undefined);
  const isText = type === 'text';
  useReloadGuard(typed !== undefined);

  function change(words: string) {
    unsaved.current = words;
    setTyped(words);
    setError(undefined);
  }

  async function commit(onFailure: (message: string) => void = setError) {
    const words = unsaved.current;
    if (words === undefined) return;
    unsaved.current = undefined;
    try {
      const given = isText ? words.trim() : String(parseOrRefuse(typedNumber, words) ?? '');
      if (given !== value) await onAnswer(given);
      setTyped(unsaved.current);
    } catch (failure) {
      unsaved.current ??= words;
      onFailure(messageOf(failure));
    }
  }

  const leave = useEffectEvent(
    () => void commit((detail) => toast.error('An answer was not saved', { detail })),
  );
  useEffect(() => {
    const watch = AppState.addEventListener('change', () => leave());
    return () => {
      watch.remove();
      leave();
    };
  }, []);

  return (
    <>
      <TextBox
        aria-label={text}
        placeholder={isText ? 'Their answer' : 'A number'}
        inputMode={isText ? 'text' : 'decimal'}
        enterKeyHint="done"
        autoComplete="off"
        multiline={isText}
        blurOnSubmit
        value={typed ?? formatAnswer(type, value)}
        invalid={Boolean(error)}
        onChangeText={change}
        onBlur={() => commit()}
        onSubmitEditing={() => commit()}
        style={isText ? styles.words : styles.number}
      />
      {error !== undefined && (
        <Text variant="secondary" ink="red" role="alert">
          {error}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ words: { minHeight: 68 }, number: { maxWidth: 220 } });
