import type { ErrorTable } from '../error-table';

export const channelsErrors = {
  channel_not_set_up: {
    status: 409,
    en: 'This server does not offer that kind of chat.',
    cs: 'Tento server takový druh chatu nenabízí.',
    uk: 'Цей сервер не пропонує такого виду чату.',
    ru: 'Этот сервер не предлагает такой вид чата.',
  },
} satisfies ErrorTable;
