import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { clsx } from 'clsx';
import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, useTheme } from '../constants/theme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends InputProps {
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/**
 * Holds typed text for one commit. Sheet content receives its props one commit late, and a stale
 * `value` makes the native input revert the keystroke, which moves the cursor and ends composition.
 */
function usePendingText() {
  const [pendingText, setPendingText] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- Batched with SheetHost's update.
  useLayoutEffect(() => setPendingText(undefined), [pendingText]);
  return [pendingText, setPendingText] as const;
}

/** The outlined input inside `TextField` and `SearchField`. */
export function InputBox({
  invalid,
  leading,
  trailing,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps) {
  const { tw, colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const [pendingText, setPendingText] = usePendingText();
  // A sheet rises above the keyboard only for an input that has reported its focus.
  const sheetKeyboard = useBottomSheetInternal(true)?.animatedKeyboardState;
  return (
    <View
      style={tw.style(
        clsx(
          'flex-row items-center rounded-control bg-card',
          focused ? 'border-2' : 'border p-px',
          invalid ? 'border-danger' : focused ? 'border-primary' : 'border-outline',
        ),
      )}
    >
      {!!leading && <View style={tw`-mr-1 pl-3`}>{leading}</View>}
      <TextInput
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        value={pendingText ?? value}
        onChangeText={(text) => {
          setPendingText(text);
          onChangeText?.(text);
        }}
        onFocus={(event) => {
          setFocused(true);
          sheetKeyboard?.set({ ...sheetKeyboard.get(), target: event.nativeEvent.target });
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          tw`min-h-12 min-w-0 flex-1 p-3`,
          {
            fontFamily: fonts.regular,
            fontSize: 16,
            color: colors.text,
            outlineStyle: 'solid',
            outlineWidth: 0,
          },
          style,
        ]}
        {...input}
      />
      {trailing}
    </View>
  );
}
