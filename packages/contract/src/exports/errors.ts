import type { ErrorTable } from '../error-table';

export const exportsErrors = {
  export_empty: {
    status: 422,
    en: 'There are no documents or expenses in this period. Choose another.',
    cs: 'V tomto období nejsou žádné doklady ani výdaje. Zvolte jiné.',
    uk: 'У цьому періоді немає документів чи витрат. Виберіть інший.',
    ru: 'В этом периоде нет документов или расходов. Выберите другой.',
  },
} satisfies ErrorTable;
