import type { ErrorTable } from '../error-table';

export const payrollErrors = {
  whole_crowns: {
    status: 400,
    en: 'Enter whole crowns.',
    cs: 'Zadejte celé koruny.',
    uk: 'Введіть цілі крони.',
    ru: 'Введите целые кроны.',
  },
  payroll_no_figures: {
    status: 400,
    en: 'Haler has no payroll figures for {year}.',
    cs: 'Haler nemá mzdové údaje pro rok {year}.',
    uk: 'Haler не має зарплатних ставок на {year} рік.',
    ru: 'В Haler нет зарплатных ставок на {year} год.',
  },
  payroll_month_unavailable: {
    status: 409,
    en: 'Choose a month after the latest run, and not in the future.',
    cs: 'Vyberte měsíc po poslední výplatě, ne však budoucí.',
    uk: 'Виберіть місяць після останнього розрахунку, але не майбутній.',
    ru: 'Выберите месяц после последнего расчёта, но не будущий.',
  },
  payroll_nobody: {
    status: 400,
    en: 'Nobody was employed in that month.',
    cs: 'V tomto měsíci nebyl nikdo zaměstnán.',
    uk: 'У цьому місяці ніхто не працював.',
    ru: 'В этом месяце никто не работал.',
  },
  payroll_part_month: {
    status: 400,
    en: '{name} starts or leaves during this month. Haler works out whole months only: have that payslip made elsewhere, and set their dates to whole months.',
    cs: '{name} během měsíce nastupuje nebo končí. Haler počítá jen celé měsíce: tuto mzdu nechte spočítat jinde a data nastavte na celé měsíce.',
    uk: '{name} починає або завершує роботу протягом місяця. Haler рахує лише повні місяці: розрахуйте цю зарплату деінде й укажіть дати повних місяців.',
    ru: '{name} начинает или заканчивает работу в течение месяца. Haler считает только полные месяцы: рассчитайте эту зарплату отдельно и укажите даты полных месяцев.',
  },
  payroll_small_job: {
    status: 400,
    en: '{name} earns under {amount}. Small-scale employment and work agreements are not covered.',
    cs: '{name} má příjem pod {amount}. Zaměstnání malého rozsahu a dohody Haler nepočítá.',
    uk: '{name} заробляє менше ніж {amount}. Малу зайнятість і договори DPP та DPČ Haler не рахує.',
    ru: '{name} зарабатывает меньше {amount}. Малую занятость и договоры DPP и DPČ Haler не считает.',
  },
  payroll_run_locked: {
    status: 409,
    en: 'Only the latest run can be cancelled, and only while nothing is marked as paid.',
    cs: 'Zrušit lze jen poslední výplatu, a jen dokud není nic označeno jako zaplacené.',
    uk: 'Скасувати можна лише останній розрахунок, доки нічого не позначено сплаченим.',
    ru: 'Отменить можно только последний расчёт, пока ничего не отмечено оплаченным.',
  },
} satisfies ErrorTable;
