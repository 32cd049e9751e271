import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { DoubleTapGuard } from '@/components/DoubleTapGuard';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { colors, spacing, typography } from '@/constants/theme';
import { isEmergencyMessage } from '@/lib/domain/chat/emergency';
import { validateQuestion } from '@/lib/domain/chat/thread';
import { formatNumber } from '@/lib/domain/format';
import { MAX_QUESTION_LENGTH } from '@/types/chat';

const FIELD_HEIGHT = 52;
const MAX_LINE_COUNT = 4;
const FIELD_PADDING = (FIELD_HEIGHT - typography.body.lineHeight) / 2 - 1;

interface ChatComposerProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => Promise<void>;
}

export function ChatComposer({ text, onChangeText, onSubmit }: ChatComposerProps): ReactElement {
  const { t } = useTranslation();
  const [wasSubmitRefused, setWasSubmitRefused] = useState(false);
  const error = validateQuestion(text);
  const isErrorShown = error === 'tooLong' || (error !== null && wasSubmitRefused);

  const submitText = async (): Promise<void> => {
    const isRefused = error !== null && !isEmergencyMessage(text);
    setWasSubmitRefused(isRefused);
    if (!isRefused) await onSubmit();
  };

  return (
    <>
      {isErrorShown && (
        <FieldError
          message={t(`chat.composer.errors.${error}`, {
            length: formatNumber(text.trim().length),
            maxLength: formatNumber(MAX_QUESTION_LENGTH),
          })}
        />
      )}
      <Row gap={spacing.sm} style={styles.row}>
        <View style={[styles.field, isErrorShown && styles.invalid]}>
          {/* An invisible copy of the text sizes the field, at any font scale. */}
          <Text aria-hidden numberOfLines={MAX_LINE_COUNT} style={styles.sizer}>
            {`${text} `}
          </Text>
          <TextInput
            multiline
            aria-label={t('chat.composer.label')}
            placeholder={t('chat.composer.placeholder')}
            value={text}
            onChangeText={(changedText) => {
              setWasSubmitRefused(false);
              onChangeText(changedText);
            }}
            keyboardAppearance="dark"
            placeholderTextColor={colors.textTertiary}
            selectionColor={colors.accent}
            style={styles.input}
          />
        </View>
        <View>
          <IconButton
            icon={ArrowUp}
            label={t('chat.composer.send')}
            color={colors.onAccent}
            backgroundColor={colors.accent}
            size={FIELD_HEIGHT}
            onPress={submitText}
          />
          {/* Sending empties the field, and a second tap would be refused as an empty message. */}
          {text === '' && <DoubleTapGuard />}
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: {
    flex: 1,
    paddingHorizontal: spacing.screen,
    paddingVertical: FIELD_PADDING,
    borderRadius: FIELD_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.control,
    overflow: 'hidden',
  },
  invalid: { borderColor: colors.error },
  sizer: { ...typography.body, opacity: 0 },
  input: {
    ...StyleSheet.absoluteFill,
    ...typography.body,
    paddingHorizontal: spacing.screen,
    paddingTop: FIELD_PADDING,
    paddingBottom: FIELD_PADDING,
    color: colors.text,
  },
});
