import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space } from '../../../theme';
import { addFeedbackHost, type Question } from '../../../utils/feedback';
import { Appear } from '../Appear';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Text } from '../Text';

/** Shows what `confirm` asks. The app has one, and each open sheet its own. */
export function Dialogs({ showError }: { showError?: (message: string) => void }) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<{ question: Question; answer: (agreed: boolean) => void }[]>(
    [],
  );
  useEffect(
    () =>
      addFeedbackHost({
        showError,
        ask: (question, answer) => setAsked(all => [...all, { question, answer }]),
      }),
    [showError],
  );

  const [current] = asked;
  if (!current) return null;
  const { title, message, action, cancel = t('cancel'), destructive } = current.question;
  const close = (agreed: boolean) => {
    setAsked(all => all.filter(one => one !== current));
    current.answer(agreed);
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => close(false)}
    >
      <View style={styles.scrim}>
        <Appear style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Column gap="sm">
              <Text variant="title" role="heading" aria-level={2}>
                {title}
              </Text>
              {message ? <Text color="label">{message}</Text> : null}
            </Column>
            <View style={styles.buttons}>
              {cancel !== null && (
                <Button grow variant="secondary" label={cancel} onPress={() => close(false)} />
              )}
              <Button
                grow
                variant={destructive ? 'danger' : 'primary'}
                label={action}
                onPress={() => close(true)}
              />
            </View>
          </ScrollView>
        </Appear>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '90%',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { gap: space.xl, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.sm },
});
