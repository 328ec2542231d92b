import { Fragment, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ScrollView } from 'react-native';
import { BotBubble, UserBubble } from '../../components/bot/Bubble';
import { ChatMenu } from '../../components/bot/ChatMenu';
import { Composer } from '../../components/bot/Composer';
import { Reply } from '../../components/bot/Reply';
import { Welcome } from '../../components/bot/Welcome';
import { Button, Column, QueryView, Row, Screen, Text } from '../../components/common';
import { describeError, useFormat } from '../../hooks';
import { useChat } from '../../hooks/bot/useChat';
import { colors } from '../../theme';

/** A pause this long starts a new stretch of the chat, under its own time. */
const PAUSE_MS = 3_600_000;

export default function BotScreen() {
  const { t } = useTranslation(['bot', 'common']);
  const format = useFormat();
  const chat = useChat();
  const { turns, outgoing, history } = chat;
  const [text, setText] = useState('');
  const scroll = useRef<ScrollView>(null);
  const followed = useRef('');
  // A notice has no buttons, and must not take them from the question before it.
  const latest = outgoing ? undefined : turns.filter(turn => turn.said).pop();
  const end = `${turns[turns.length - 1]?.id} ${outgoing?.id} ${chat.busy}`;

  /** Follows new messages down, but stays put when earlier ones load above. */
  function follow() {
    if (followed.current !== end) scroll.current?.scrollToEnd({ animated: false });
    followed.current = end;
  }

  function send(message: Parameters<typeof chat.send>[0]) {
    if (chat.busy) return;
    chat.send(message);
    if (message.text === text) setText('');
  }

  function edit() {
    if (outgoing && !outgoing.button) setText(outgoing.text);
    chat.giveUp();
  }

  return (
    <Screen
      title={t('title')}
      headerRight={<ChatMenu onHelp={help => send({ text: help })} />}
      scrollRef={scroll}
      footer={
        <Composer
          text={text}
          onChange={setText}
          busy={chat.busy}
          onSend={() => send({ text })}
          onFiles={files => send({ text, files })}
        />
      }
    >
      <Column gap="sm" role="log" aria-live="polite" onLayout={follow}>
        <QueryView query={history}>
          {() => turns.length === 0 && !outgoing && <Welcome onExample={setText} />}
        </QueryView>
        {history.hasMore ? (
          <Button
            variant="plain"
            label={t('earlier')}
            busy={history.loadingMore}
            onPress={history.loadMore}
          />
        ) : null}
        {turns.map((turn, i) => (
          <Fragment key={turn.id}>
            {!(Date.parse(turn.at) - Date.parse(turns[i - 1]?.at ?? '') < PAUSE_MS) && (
              <Text variant="caption" color="muted" align="center">
                {format.dateTime(turn.at)}
              </Text>
            )}
            {turn.said && <UserBubble {...turn.said} />}
            {turn.replies.map((reply, place) => (
              <Reply
                key={place}
                reply={reply}
                latest={turn === latest}
                onButton={({ id, label }) => send({ button: id, text: label })}
              />
            ))}
          </Fragment>
        ))}
        {outgoing && (
          <>
            <UserBubble text={outgoing.text} files={outgoing.files.map(file => file.name)} />
            <BotBubble>
              {chat.busy ? (
                <Row gap="sm">
                  <ActivityIndicator size={16} color={colors.brand} aria-hidden />
                  <Text color="muted">{t(outgoing.files.length > 0 ? 'reading' : 'working')}</Text>
                </Row>
              ) : (
                <>
                  <Text color="bad">{`${t('noAnswer')} ${describeError(chat.failure)}`}</Text>
                  <Row gap="sm" wrap>
                    <Button small label={t('common:retry')} onPress={chat.retry} />
                    <Button small variant="secondary" label={t('takeBack')} onPress={edit} />
                  </Row>
                </>
              )}
            </BotBubble>
          </>
        )}
      </Column>
    </Screen>
  );
}
